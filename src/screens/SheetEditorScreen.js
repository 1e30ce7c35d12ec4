import {useCallback, useMemo, useRef, useState} from 'react';
import {Columns} from '../components/Columns';
import {ConfirmationModal} from '../components/ConfirmationModal';
import {NoticeBanner} from '../components/NoticeBanner';
import {Page} from '../components/Page';
import {PillButton} from '../components/PillButton';
import {LineList} from '../components/sheets/LineList';
import {SheetDetailsForm} from '../components/sheets/SheetDetailsForm';
import {UndoDeletionToast} from '../components/sheets/UndoDeletionToast';
import {ROUTES} from '../constants/routes';
import {useDraft, useDraftActions} from '../contexts/DraftContext';
import {useMutations} from '../contexts/ServicesContext';
import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {t, translateError} from '../i18n';
import {proofreadLines} from '../sheets/proofreading';
import {normalizeName, validateName} from '../sheets/validation';

export const SheetEditorScreen = ({navigation, route}) => {
  const {saveSheet} = useMutations();
  const {sheet, isDirty} = useDraft();
  const {updateDraft, deleteLine} = useDraftActions();
  const {confirmation, leaveScreen} = useDiscardGuard(isDirty);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [capacityError, setCapacityError] = useState(null);
  const listRef = useRef(null);

  const {lines} = sheet;
  const {rows, listError} = useMemo(() => proofreadLines(lines), [lines]);
  const nameError = validateName(sheet.name);
  const footerError = isSubmitted ? listError ?? capacityError : null;

  const openLineEditor = useCallback(
    line => navigation.navigate(ROUTES.lineEditor, {lineId: line?.id}),
    [navigation],
  );

  const submitSheet = () => {
    setIsSubmitted(true);
    const errorIndex = rows.findIndex(row => row.error);
    if (nameError) {
      listRef.current.scrollToTop({animated: true});
    } else if (errorIndex >= 0) {
      listRef.current.scrollToIndex({
        index: errorIndex,
        animated: true,
        viewPosition: 0.3,
      });
    } else if (!listError) {
      const error = saveSheet({...sheet, name: normalizeName(sheet.name)});
      setCapacityError(error);
      if (!error) {
        leaveScreen();
      }
    }
  };

  const footer = (
    <>
      {footerError && (
        <NoticeBanner message={translateError(footerError)} tone="danger" />
      )}
      <Columns>
        <PillButton
          label={t('sheetEditor.addLine')}
          variant="tinted"
          onPress={() => openLineEditor()}
        />
        <PillButton label={t('sheetEditor.save')} onPress={submitSheet} />
      </Columns>
    </>
  );

  return (
    <Page
      title={t(
        route.params.isNew ? 'sheetEditor.newTitle' : 'sheetEditor.editTitle',
      )}
      footer={footer}
      onBack={() => navigation.goBack()}
    >
      <LineList
        ref={listRef}
        header={
          <SheetDetailsForm
            sheet={sheet}
            nameError={nameError}
            onChange={updateDraft}
          />
        }
        rows={rows}
        keyTime={sheet.keyTime}
        onEdit={openLineEditor}
        onDelete={deleteLine}
      />
      <UndoDeletionToast />
      <ConfirmationModal {...confirmation} />
    </Page>
  );
};
