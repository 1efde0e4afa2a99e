import {useState} from 'react';
import {Button, DoneLine, FoldingBoard, List, ListRow, useFolded, useJournal, useToday, useWording} from '../controls';
import {readOffered} from '../journal/symptoms/habits';
import {isUntold} from '../journal/symptoms/marks';
import {DAYS_UNTIL_LAPSED, isLapsed, isRatedOn, sameAgain} from '../journal/symptoms/rounds';
import {typeInWords} from '../journal/symptoms/wording';
import {unique} from '../utilities/lists';
import {joinFilled} from '../utilities/text';
import {AdviceLine, MarkLine, ToldButton} from './DoctorAdvice';
import {OngoingRow} from './Partials/OngoingRow';
import {useNoteDoctorTold, useUndoableWrite} from './Partials/quickSaving';
import {RoundCircumstances, useRoundCircumstances} from './Partials/RoundCircumstances';

const LAPSED_A_PAGE = 20;

export const useOffered = () => useJournal(['offeredSymptoms', useToday()], readOffered);

/** One line of advice for all that are marked. On the day on which a doctor is told, it says that instead. */
function Marks({trails}) {
  const wording = useWording();
  const today = useToday();
  const noteTold = useNoteDoctorTold();
  const untold = trails.filter(({latestMark}) => isUntold(latestMark)).map(({symptom}) => symptom);
  const told = trails.find(({latestMark}) => latestMark?.toldDoctorOn === today);
  if (untold.length === 0) return told && <MarkLine observation={told.latestMark} />;
  return (
    <>
      <AdviceLine names={unique(untold.map(({type}) => typeInWords(type, wording))).join(', ')} />
      <ToldButton onPress={() => noteTold(untold)} />
    </>
  );
}

function LapsedList({trails, isOpen, onToggle, rowOf}) {
  const {t} = useWording();
  const [shown, setShown] = useState(LAPSED_A_PAGE);
  const question = t('symptom.stillThere', {count: trails.length, days: DAYS_UNTIL_LAPSED});
  return (
    <>
      <List>
        <ListRow>
          <DoneLine
            icon="help-circle-outline"
            label={question}
            aria-expanded={isOpen}
            onPress={onToggle}
            testID="ongoing.lapsed"
          />
        </ListRow>
        {isOpen && trails.slice(0, shown).map(rowOf)}
      </List>
      {isOpen && trails.length > shown && (
        <Button compact look="secondary" label={t('records.more')} onPress={() => setShown(shown + LAPSED_A_PAGE)} />
      )}
    </>
  );
}

function Round({trails, mayFold}) {
  const {t} = useWording();
  const today = useToday();
  const write = useUndoableWrite();
  const [circumstances, setCircumstances] = useRoundCircumstances(trails);
  // A lapsed symptom that is rated stays where it is until the app is next opened.
  const [areLapsedFolded, unfoldLapsed] = useFolded(true);
  const [unfoldedIds, setUnfoldedIds] = useState(null);
  const showsLapsed = !areLapsedFolded && unfoldedIds !== null;
  const standsApart = trail => isLapsed(trail, today) || (showsLapsed && unfoldedIds.includes(trail.symptom.id));
  const lapsed = trails.filter(standsApart);
  const current = trails.filter(trail => !standsApart(trail));
  const rest = current.filter(trail => !isRatedOn(trail, today));

  function toggleLapsed() {
    setUnfoldedIds(showsLapsed ? null : lapsed.map(({symptom}) => symptom.id));
    unfoldLapsed();
  }
  const rateRest = () =>
    rest.length > 0 &&
    write(t('symptom.savedSame', {count: rest.length}), writer =>
      writer.saveAll(
        'symptomUpdate',
        rest.map(trail => sameAgain(trail, circumstances)),
      ),
    );
  const rowOf = trail => (
    <OngoingRow
      key={trail.symptom.id}
      trail={trail}
      isRated={isRatedOn(trail, today)}
      isDated={standsApart(trail)}
      circumstances={circumstances}
    />
  );
  const restLabel = rest.length === 0 ? 'allRated' : rest.length === current.length ? 'allSame' : 'restSame';

  return (
    <FoldingBoard
      title={t('symptom.ongoingTitle')}
      isFinished={mayFold && current.length > 0 && rest.length === 0}
      summary={joinFilled(
        [
          t('symptom.ratedToday', {count: current.length}),
          trails.some(({latestMark}) => isUntold(latestMark)) && t('symptom.adviceLine'),
        ],
        '\n',
      )}
      testID="ongoing">
      {current.length > 0 && (
        <List>
          {current.map(rowOf)}
          <RoundCircumstances value={circumstances} onChange={setCircumstances} />
        </List>
      )}
      {current.length > 1 && (
        <Button
          label={t(`symptom.${restLabel}`)}
          {...(rest.length === 0 && {look: 'secondary', icon: 'check-bold', 'aria-disabled': true})}
          onPress={rateRest}
          testID="ongoing.restSame"
        />
      )}
      {lapsed.length > 0 && <LapsedList trails={lapsed} isOpen={showsLapsed} onToggle={toggleLapsed} rowOf={rowOf} />}
      <Marks trails={trails} />
    </FoldingBoard>
  );
}

/** Every symptom that has not ended, to be rated in one round. */
export function OngoingBoard() {
  const trails = useOffered()?.ongoing;
  // A board that appears with the first symptom stays open, though that symptom is rated.
  const [mayFold] = useFolded(trails && trails.length > 0);
  return trails?.length > 0 && <Round trails={trails} mayFold={mayFold} />;
}
