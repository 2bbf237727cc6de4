import {isSameDay} from 'date-fns/isSameDay';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Chip} from '@components/atoms/Chip';
import {DateTimePrompt} from '@components/organisms/DateTimePrompt';
import type {Draft} from '@domain/count/draft';
import {setOccurredAt} from '@domain/count/draftEdits';
import {useFormatter} from '@i18n/FormatterContext';
import {usePlatform} from '@platform/PlatformContext';

import {useEditDraft} from '../CountContext';

// The window width, at the default text size, that three chips with icons need.
const MIN_WIDTH_FOR_ICONS = 375;

interface FooterChipsProps {
  draft: Draft;
  onEditNote(): void;
  /** Absent while the count cannot have change. */
  onOpenChange?(): void;
}

export function FooterChips({
  draft: {occurredAt, note},
  onEditNote,
  onOpenChange,
}: FooterChipsProps) {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const {formatTime, formatShortDate, formatFullDateTime} = useFormatter();
  const editDraft = useEditDraft();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const {width, fontScale} = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const now = new Date(clock.getWallTimeMs());
  const notePreview = note.trim().replace(/\s+/g, ' ');
  const notePlaceholder = t(
    hasIcons && occurredAt === null ? 'common.note.add' : 'common.note.label',
  );

  function getDateLabel(): string {
    if (occurredAt === null) {
      return t('count.date.now');
    }
    return isSameDay(occurredAt, now) ? formatTime(occurredAt) : formatShortDate(occurredAt);
  }

  return (
    <View style={styles.row}>
      <Chip
        variant="onPrimary"
        icon={hasIcons ? 'calendar-blank-outline' : undefined}
        label={getDateLabel()}
        aria-label={`${t('count.date.title')}: ${occurredAt ? formatFullDateTime(occurredAt) : t('count.date.now')}`}
        style={styles.date}
        onPress={() => setIsPickingDate(true)}
      />
      <Chip
        variant={notePreview ? 'onPrimary' : 'placeholderOnPrimary'}
        icon={hasIcons ? 'text-short' : undefined}
        label={notePreview || notePlaceholder}
        aria-label={
          notePreview ? `${t('common.note.label')}: ${notePreview}` : t('common.note.add')
        }
        style={styles.note}
        onPress={onEditNote}
      />
      {onOpenChange && (
        <Chip
          variant="onPrimary"
          icon={hasIcons ? 'cash-refund' : undefined}
          label={t('count.change.open')}
          onPress={onOpenChange}
        />
      )}
      {isPickingDate && (
        <DateTimePrompt
          title={t('count.date.title')}
          options={{
            mode: 'datetime',
            value: occurredAt ? new Date(occurredAt) : now,
            maximumDate: now,
          }}
          onSelect={date => editDraft(draft => setOccurredAt(draft, date, now.getTime()))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  date: {flexShrink: 1},
  note: {flex: 1, minWidth: 68},
});
