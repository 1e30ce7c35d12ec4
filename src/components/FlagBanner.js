import {View} from 'react-native';
import {useObservable} from '../hooks/useObservable';
import {t} from '../i18n';
import {NoticeBanner} from './NoticeBanner';

/** Shows `message` while the boolean observable `flag` is true. */
export const FlagBanner = ({flag, message, tone, isDismissible, style}) => {
  const isSet = useObservable(flag);
  const dismissAction = {
    label: t('common.dismiss'),
    onPress: () => flag.setValue(false),
  };

  return (
    isSet && (
      <View style={style}>
        <NoticeBanner
          message={message}
          tone={tone}
          action={isDismissible ? dismissAction : null}
        />
      </View>
    )
  );
};
