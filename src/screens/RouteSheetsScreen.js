import {useCallback, useState} from 'react';
import {AddIcon, RouteSheetIcon} from '../assets/icons/strokeIcons';
import {IllustratedMessage} from '../components/IllustratedMessage';
import {Page, PageScrollView} from '../components/Page';
import {PillButton} from '../components/PillButton';
import {RoundButton} from '../components/RoundButton';
import {SheetList} from '../components/sheets/SheetList';
import {SheetMenuModal} from '../components/sheets/SheetMenuModal';
import {StorageBanners} from '../components/StorageBanners';
import {ToastHost} from '../components/ToastHost';
import {ROUTES} from '../constants/routes';
import {COLORS} from '../constants/theme';
import {useDevices} from '../contexts/DevicesContext';
import {useDraftActions} from '../contexts/DraftContext';
import {useServices, useSheets} from '../contexts/ServicesContext';
import {t, translateError} from '../i18n';
import {
  createSheet,
  duplicateSheet,
  findLastSavedSheet,
} from '../sheets/sheets';

export const RouteSheetsScreen = ({navigation}) => {
  const {clock} = useDevices();
  const {mutations, rideController} = useServices();
  const {openDraft} = useDraftActions();
  const sheets = useSheets();
  const [menuSheet, setMenuSheet] = useState(null);
  const [toast, setToast] = useState(null);

  const openSheet = useCallback(
    (sheet, {isNew = false} = {}) => {
      openDraft(sheet);
      navigation.navigate(ROUTES.sheetEditor, {isNew});
    },
    [navigation, openDraft],
  );

  const addSheet = () => {
    const sheet = createSheet(clock.now(), {
      name: t('sheetEditor.defaultName'),
      wholeMinuteChecks: findLastSavedSheet(sheets)?.wholeMinuteChecks ?? false,
    });
    openSheet(sheet, {isNew: true});
  };

  const saveDuplicate = sheet => {
    const error = mutations.saveSheet(
      duplicateSheet(clock.now(), sheet, t('sheets.copySuffix')),
    );
    setToast(error && {message: translateError(error)});
  };

  return (
    <Page
      title={t('sheets.title')}
      action={
        <RoundButton
          Icon={AddIcon}
          label={t('sheets.add')}
          color={COLORS.onAccent}
          backgroundColor={COLORS.ink}
          onPress={addSheet}
        />
      }
    >
      {sheets.length === 0 ? (
        <PageScrollView>
          <StorageBanners />
          <IllustratedMessage
            Icon={RouteSheetIcon}
            title={t('sheets.emptyTitle')}
            message={t('sheets.emptyHint')}
          >
            <PillButton label={t('sheets.emptyAction')} onPress={addSheet} />
          </IllustratedMessage>
        </PageScrollView>
      ) : (
        <SheetList
          sheets={sheets}
          header={<StorageBanners />}
          onOpen={openSheet}
          onRide={rideController.startRide}
          onShowMenu={setMenuSheet}
        />
      )}
      <ToastHost toast={toast} />
      {menuSheet && (
        <SheetMenuModal
          sheet={menuSheet}
          onOpen={openSheet}
          onDuplicate={saveDuplicate}
          onDelete={mutations.deleteSheet}
          onClose={() => setMenuSheet(null)}
        />
      )}
    </Page>
  );
};
