import {Banner, Column, Icon, Row, Text, useWording} from '../controls';
import {CallDoctorButtons} from '../Doctor/CallDoctorButtons';

/** Shown only because the user marked a symptom as new or worse: the app itself concludes nothing. */
export function DoctorAdvice() {
  const {t} = useWording();
  return (
    <Banner tone="advice" text={t('symptom.advice')} testID="symptom.advice">
      <CallDoctorButtons />
    </Banner>
  );
}

/** The same in a line, as it stays on the entry's card. */
export function AdviceLine() {
  const {t} = useWording();
  return (
    <Row>
      <Icon name="alert-circle-outline" tone="advice" size={20} />
      <Column grow>
        <Text size="small" bold tone="advice">
          {t('symptom.adviceLine')}
        </Text>
      </Column>
    </Row>
  );
}
