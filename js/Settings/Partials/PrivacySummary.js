import {Board, Points, useWording} from '../../controls';

const ICONS = {local: 'cellphone-lock', noTracking: 'eye-off-outline', noBackup: 'content-save-alert-outline'};

export function PrivacySummary() {
  const {t} = useWording();
  return (
    <Board title={t('privacy.title')}>
      <Points points={Object.entries(ICONS).map(([point, icon]) => ({icon, text: t(`privacy.${point}`)}))} />
    </Board>
  );
}
