import {useState} from 'react';
import {Board, Button, ChoiceTiles, Problem, Screen, useServices, useWording} from '../controls';
import {AttemptContext} from '../controls/inputs/Labelled';
import {problem} from '../journal/problems';
import {PARTS} from '../journal/report/summary';
import {freezeReport} from '../services/report/report';
import {rangeEnding, today} from '../utilities/days';
import {DocumentsBoard} from './Partials/DocumentsBoard';
import {PeriodBoard, periodProblems} from './Partials/PeriodBoard';

export function ReportBuilderScreen({navigation}) {
  const {t} = useWording();
  const services = useServices();
  const [range, setRange] = useState(() => rangeEnding('3m', today()));
  // Free notes and documents are the most private, so they go in only when ticked.
  const [parts, setParts] = useState(PARTS.filter(part => part !== 'notes'));
  const [documentIds, setDocumentIds] = useState([]);
  const [attempts, setAttempts] = useState(0);
  const problems = periodProblems(range);
  const isEmpty = parts.length + documentIds.length === 0;

  async function showPreview() {
    if (problems.from || problems.to || isEmpty) return setAttempts(attempts + 1);
    navigation.navigate('ReportPreview', {report: await freezeReport(services, {range, parts, documentIds})});
  }

  return (
    <Screen
      title={t('more.report')}
      footer={
        <Button
          icon="eye-outline"
          label={t('report.builder.showPreview')}
          onPress={showPreview}
          failure={t('report.builder.failed')}
          testID="report.showPreview"
        />
      }>
      <AttemptContext value={attempts}>
        <PeriodBoard range={range} onChange={setRange} problems={attempts > 0 ? problems : {}} />
        <Board title={t('report.builder.sections')}>
          <ChoiceTiles
            multiple
            label={t('report.builder.sections')}
            options={PARTS.map(value => ({value, label: t(`report.section.${value}`)}))}
            value={parts}
            onChange={setParts}
            tileWidth={130}
            testID="report.section"
          />
          <Problem
            problem={attempts > 0 && isEmpty && problem('report.builder.nothingTicked')}
            testID="report.section.problem"
          />
        </Board>
      </AttemptContext>
      <DocumentsBoard value={documentIds} onChange={setDocumentIds} />
    </Screen>
  );
}
