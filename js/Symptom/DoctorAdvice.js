import {Banner, Button, Column, Icon, Row, Text, useWording} from '../controls';
import {CallDoctorButtons} from '../Doctor/CallDoctorButtons';

export function ToldButton({onPress}) {
  const {t} = useWording();
  return <Button compact look="secondary" label={t('symptom.haveTold')} onPress={onPress} testID="symptom.haveTold" />;
}

/** Shown only because the user marked a symptom as new or worse: the app itself concludes nothing. */
export function DoctorAdvice({textLast, onTold}) {
  const {t} = useWording();
  return (
    <Banner tone="advice" text={t('symptom.advice')} textLast={textLast} testID="symptom.advice">
      <CallDoctorButtons />
      {onTold && <ToldButton onPress={onTold} />}
    </Banner>
  );
}

const Line = ({icon, tone, ...text}) => (
  <Row>
    <Icon name={icon} tone={tone} size={20} />
    <Column grow>
      <Text size="small" tone={tone} {...text} />
    </Column>
  </Row>
);

/** The advice in a line, as it stays on a card. `names` are those of the symptoms, where there are several. */
export function AdviceLine({names}) {
  const {t} = useWording();
  return (
    <Line icon="alert-circle-outline" tone="advice" bold testID="symptom.adviceLine">
      {names ? t('symptom.adviceFor', {names}) : t('symptom.adviceLine')}
    </Line>
  );
}

/** For an observation that is marked: the advice, or the day on which the user told a doctor. */
export function MarkLine({observation: {isNewOrWorse, toldDoctorOn}}) {
  const {t, format} = useWording();
  if (!isNewOrWorse) return null;
  if (!toldDoctorOn) return <AdviceLine />;
  return (
    <Line icon="doctor" tone="muted" testID="symptom.toldLine">
      {t('symptom.toldOn', {day: format.day(toldDoctorOn)})}
    </Line>
  );
}
