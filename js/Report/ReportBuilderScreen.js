import {useState} from 'react';
import {Board, Button, ChoiceTiles, Problem, Screen, Text, useServices, useWording} from '../controls';
import {AttemptContext} from '../controls/inputs/Labelled';
import {problem} from '../journal/problems';
import {PARTS} from '../journal/report/summary';
import {freezeReport} from '../services/report/report';
import {DocumentsBoard} from './Partials/DocumentsBoard';
import {PeriodBoard, periodProblems} from './Partials/PeriodBoard';
import {usePeriod} from './Partials/PeriodTiles';

export function ReportBuilderScreen({navigation}) {
  const {t} = useWording();
  const services = useServices();
  const period = usePeriod();
  // Free notes and documents are the most private, so they go in only when ticked.
  const [parts, setParts] = useState(PARTS.filter(part => part !== 'notes'));
  const [documentIds, setDocumentIds] = useState([]);
  const [attempts, setAttempts] = useState(0);
  if (!period) return <Screen title={t('more.report')} />;

  const {range, visit} = period;
  const problems = periodProblems(range);
  const isEmpty = parts.length + documentIds.length === 0;

  async function showPreview() {
    if (problems.from || problems.to || isEmpty) return setAttempts(attempts + 1);
    navigation.navigate('ReportPreview', {report: await freezeReport(services, {range, visit, parts, documentIds})});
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
        <PeriodBoard period={period} problems={attempts > 0 ? problems : {}} />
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
          <Text size="small" tone="muted">
            {t('report.builder.hint')}
          </Text>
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
