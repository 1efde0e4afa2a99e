import {Card, useWording} from '../../controls';

export function ScoreCard({result}) {
  const {t, format} = useWording();
  return (
    <Card title={t('game.points', {count: result.score})} detail={format.moment(result.playedAt)} testID="scores.row" />
  );
}
