import { useState, type ReactElement } from 'react';
import type { TimelineListProps } from '../../../components/match/TimelineList';
import { removeEvent, saveEvent } from '../../../domain/match/events';
import { isUnfinished } from '../../../domain/match/match';
import { getMatchTime } from '../../../domain/match/matchTime';
import type { CardEvent, Match, MatchEvent } from '../../../domain/match/schema';
import { addShootOutKick, removeLastShootOutKick } from '../../../domain/match/shootOut';
import { findSquadTeam } from '../../../domain/squad/findSquadTeam';
import { useServices } from '../../../services/ServicesContext';
import { useSquadStore } from '../../../state/hooks';
import { AddEventSheet } from './AddEventSheet';
import { EventSheet } from './EventSheet';
import { ShootOutSheet } from './ShootOutSheet';

export type MatchChangeHandler = (update: (match: Match) => Match) => void;

type OpenSheet = { type: 'add' | 'shoot-out' } | { type: 'event'; event: MatchEvent };

interface TimelineEditor {
  listProps: TimelineListProps;
  openAddSheet(): void;
  /** Render it where a rotation does not remount it, so that its input is kept. */
  sheet: ReactElement | null;
}

/** Holds the sheet state of an editable timeline of match. Every edit goes through onChange. */
export function useTimelineEditor(match: Match, onChange: MatchChangeHandler): TimelineEditor {
  const { clock, idGenerator } = useServices();
  const squad = useSquadStore(state => state.record);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const squadTeam = findSquadTeam(match, squad);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openShootOut(): void {
    setOpenSheet({ type: 'shoot-out' });
  }

  function openEvent(event: MatchEvent): void {
    setOpenSheet({ type: 'event', event });
  }

  function openNewCard(type: CardEvent['type']): void {
    const time = isUnfinished(match) ? getMatchTime(match, clock.getNowMs()) : null;
    openEvent({ id: idGenerator.createId(), type, team: squadTeam ?? 'home', time, player: null });
  }

  function applyAndClose(update: (currentMatch: Match) => Match): void {
    onChange(update);
    closeSheet();
  }

  function renderSheet(sheet: OpenSheet): ReactElement {
    switch (sheet.type) {
      case 'add':
        return (
          <AddEventSheet
            onSelectCard={openNewCard}
            onSelectShootOut={openShootOut}
            onClose={closeSheet}
          />
        );
      case 'shoot-out':
        return (
          <ShootOutSheet
            match={match}
            onAddKick={kick => onChange(current => addShootOutKick(current, kick))}
            onUndoKick={() => onChange(removeLastShootOutKick)}
            onClose={closeSheet}
          />
        );
      case 'event':
        return (
          <EventSheet
            key={sheet.event.id}
            match={match}
            squad={squad}
            event={sheet.event}
            onSave={event => applyAndClose(current => saveEvent(current, event))}
            onDelete={() => applyAndClose(current => removeEvent(current, sheet.event.id))}
            onClose={closeSheet}
          />
        );
    }
  }

  return {
    listProps: { match, squadTeam, onPressEvent: openEvent, onPressShootOut: openShootOut },
    openAddSheet: () => setOpenSheet({ type: 'add' }),
    sheet: openSheet && renderSheet(openSheet),
  };
}
