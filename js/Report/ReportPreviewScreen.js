import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Board, Button, Column, Screen, Text, useServices, useWording} from '../controls';
import {StoredPicture} from '../Document/StoredPicture';
import {printReport} from '../services/report/report';
import {SectionBoard} from './Partials/SectionBoard';

function ShareButton({report}) {
  const {t} = useWording();
  const services = useServices();
  const [isWorking, setWorking] = useState(false);
  function share() {
    setWorking(true);
    return printReport(services, report).finally(() => setWorking(false));
  }
  return (
    <Button
      icon="share-variant-outline"
      label={t(isWorking ? 'report.preview.working' : 'report.preview.share')}
      onPress={share}
      failure={t('report.preview.failed')}
      testID="report.share"
    />
  );
}

export function ReportPreviewScreen({route}) {
  const {t} = useWording();
  const {report} = route.params;
  return (
    <Screen title={t('report.preview.title')} footer={<ShareButton report={report} />}>
      <Text tone="muted">{t('report.preview.intro')}</Text>
      <View style={styles.preview} testID="report.preview">
        <Column>
          <Text role="heading" aria-level={2} size="title" tone="accent">
            {report.title}
          </Text>
          {report.name !== '' && <Text bold>{report.name}</Text>}
          {report.person !== '' && <Text>{report.person}</Text>}
          <Text bold>{report.period}</Text>
          {report.since !== '' && <Text>{report.since}</Text>}
          <Text size="small" tone="muted">
            {report.notice}
          </Text>
        </Column>
        {report.sections.map(section => (
          <SectionBoard key={section.code} section={section} />
        ))}
        {report.pages.map(({title, caption, remark, file, part}, index) => (
          <Board key={index} title={title}>
            <Text tone="muted">{caption}</Text>
            {file ? <StoredPicture name={file} label={title} part={part} /> : <Text>{remark}</Text>}
          </Board>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({preview: {gap: 12}});
