import {useMemo, useState} from 'react';
import {Columns} from '../components/Columns';
import {ConfirmationModal} from '../components/ConfirmationModal';
import {LoopStepper} from '../components/LoopStepper';
import {NoticeBanner} from '../components/NoticeBanner';
import {Page, PageScrollView} from '../components/Page';
import {PillButton} from '../components/PillButton';
import {SegmentPicker} from '../components/SegmentPicker';
import {LastAddedLine} from '../components/sheets/LastAddedLine';
import {LineFields} from '../components/sheets/LineFields';
import {useDraft, useDraftActions} from '../contexts/DraftContext';
import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {t, translateError} from '../i18n';
import {
  createEmptyForm,
  createFormFromLine,
  createNextForm,
  evaluateForm,
  isFormBlank,
} from '../sheets/lineForm';
import {LINE_TYPES, countLoops} from '../sheets/lines';

export const LineEditorScreen = ({navigation, route}) => {
  const {sheet} = useDraft();
  const {saveLine, deleteLine} = useDraftActions();
  const {lines} = sheet;
  const loopCount = countLoops(lines);
  const [editedLine] = useState(
    lines.find(({id}) => id === route.params.lineId),
  );
  const [initialForm] = useState(() =>
    editedLine
      ? createFormFromLine(editedLine)
      : createEmptyForm({loop: loopCount - 1}),
  );
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [lastAddedId, setLastAddedId] = useState(null);

  const isDirty = editedLine ? form !== initialForm : !isFormBlank(form);
  const isRunFinished = lastAddedId !== null && !isDirty;
  const {confirmation, leaveScreen} = useDiscardGuard(isDirty);
  const {line, errors, durationSec, movedLineCount} = useMemo(
    () => evaluateForm(form, lines),
    [form, lines],
  );

  const updateForm = changes => setForm(oldForm => ({...oldForm, ...changes}));

  const saveAndLeave = () => {
    setIsSubmitted(true);
    if (line) {
      saveLine(line);
      leaveScreen();
    }
  };

  const saveAndContinue = () => {
    setIsSubmitted(!line);
    if (line) {
      saveLine(line);
      setLastAddedId(line.id);
      setForm(createNextForm(line));
    }
  };

  const deleteAndLeave = () => {
    deleteLine(editedLine);
    leaveScreen();
  };

  const footer = editedLine ? (
    <Columns>
      <PillButton
        label={t('lineEditor.delete')}
        variant="danger"
        onPress={deleteAndLeave}
      />
      <PillButton label={t('lineEditor.save')} onPress={saveAndLeave} />
    </Columns>
  ) : (
    <Columns weights={[1, 2]}>
      <PillButton
        label={t(isRunFinished ? 'common.done' : 'lineEditor.save')}
        variant="outlined"
        onPress={isRunFinished ? leaveScreen : saveAndLeave}
      />
      <PillButton
        label={t('lineEditor.saveAndAdd')}
        onPress={saveAndContinue}
      />
    </Columns>
  );

  return (
    <Page
      title={t(editedLine ? 'lineEditor.editTitle' : 'lineEditor.newTitle')}
      footer={footer}
      onBack={() => navigation.goBack()}
    >
      <PageScrollView>
        {errors.form && (
          <NoticeBanner message={translateError(errors.form)} tone="danger" />
        )}
        <SegmentPicker
          label={t('lineEditor.type')}
          options={LINE_TYPES}
          value={form.type}
          getOptionLabel={type => t(`lineTypes.${type}`)}
          onChange={type => updateForm({type})}
        />
        <LineFields
          form={form}
          errors={isSubmitted ? errors : {}}
          durationSec={durationSec}
          onChange={updateForm}
          onSubmit={editedLine ? saveAndLeave : saveAndContinue}
        />
        {movedLineCount > 0 && (
          <NoticeBanner
            message={t('lineEditor.movedLines', {count: movedLineCount})}
          />
        )}
        {editedLine?.type !== 'newLoop' && (
          <LoopStepper
            loop={form.loop}
            loopCount={loopCount}
            onChange={loop => updateForm({loop})}
          />
        )}
        {lastAddedId && <LastAddedLine sheet={sheet} lineId={lastAddedId} />}
      </PageScrollView>
      <ConfirmationModal {...confirmation} />
    </Page>
  );
};
