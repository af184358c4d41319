import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { Icon, ListGroup, ListRow } from '../../design-system';
import { formatDate } from '../../domain/history/dates';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../state/hooks';

/** Sets or clears the first day of the season. */
export function SeasonStartRow(): ReactElement {
  const { clock, DatePicker } = useServices();
  const startsAt = useSettingsStore(state => state.record.seasonStartsAt);
  const updateSettings = useSettingsStore(state => state.updateRecord);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: Date): void {
    setIsPickerOpen(false);
    updateSettings({ seasonStartsAt: startOfDay(date).toISOString() });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          label={startsAt === null ? 'Set a start date' : `Since ${formatDate(startsAt)}`}
          description={
            startsAt === null ? 'All your matches count for now' : 'Earlier matches stay in History'
          }
          icon="calendar"
          trailing={<Icon name="forward" size={18} color="textSubdued" />}
          testID="season-start"
          onPress={() => setIsPickerOpen(true)}
        />
        {startsAt !== null && (
          <ListRow
            label="Count all matches"
            icon="history"
            onPress={() => updateSettings({ seasonStartsAt: null })}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <DatePicker
          title="Season start"
          value={new Date(startsAt ?? clock.getNowMs())}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
