import {Board, Points, useWording} from '../controls';

const ICONS = {purpose: 'notebook-outline', limits: 'medical-bag', doctor: 'stethoscope', emergency: 'phone-outline'};

export function MedicalNotice() {
  const {t} = useWording();
  return (
    <Board title={t('notice.title')}>
      <Points points={Object.entries(ICONS).map(([point, icon]) => ({icon, text: t(`notice.${point}`)}))} />
    </Board>
  );
}
