import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverflowIcon} from '../../assets/icons/strokeIcons';
import {t, translateDate} from '../../i18n';
import {PillButton} from '../PillButton';
import {RoundButton} from '../RoundButton';
import {SurfaceCard} from '../SurfaceCard';
import {TouchTarget} from '../TouchTarget';
import {Typography} from '../Typography';

export const SheetCard = memo(
  ({sheet, isNextEvent, onOpen, onRide, onShowMenu}) => {
    const {name, keyTime, lines} = sheet;
    const date = translateDate(sheet.eventDate);
    const summary = t('sheets.summary', {keyTime, count: lines.length});

    return (
      <View testID="sheet-card" style={styles.row}>
        <View aria-hidden style={styles.date}>
          <Typography variant="title" style={styles.day}>
            {date.day}
          </Typography>
          <Typography variant="label">{date.month}</Typography>
        </View>
        <SurfaceCard style={styles.fill}>
          <TouchTarget
            aria-label={t('sheets.open', {date: date.full, summary, name})}
            onPress={() => onOpen(sheet)}
          >
            <Typography variant="section">{name}</Typography>
            <Typography variant="hint">{summary}</Typography>
          </TouchTarget>
          <View style={styles.actions}>
            <PillButton
              label={t('sheets.ride')}
              aria-label={t('sheets.rideSheet', {name})}
              variant={isNextEvent ? 'accent' : 'tinted'}
              onPress={() => onRide(sheet)}
              style={styles.fill}
            />
            <RoundButton
              Icon={OverflowIcon}
              label={t('sheets.more', {name})}
              onPress={() => onShowMenu(sheet)}
            />
          </View>
        </SurfaceCard>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingBottom: 12},
  date: {minWidth: 44, alignItems: 'center', paddingTop: 10},
  day: {fontSize: 28},
  fill: {flex: 1},
  actions: {flexDirection: 'row', gap: 8},
});
