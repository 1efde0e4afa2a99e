import {Board, Button, Column, IconButton, Row, Screen, Text, useRemove, useWording} from '../controls';
import {RecordChart} from '../controls/charts/RecordChart';
import {useRecordList} from '../controls/useRecordList';
import {ScoreCard} from './Partials/ScoreCard';

export function GameScoresScreen({route, navigation}) {
  const {code} = route.params;
  const {t, format} = useWording();
  const remove = useRemove();
  const {entries, moreButton} = useRecordList('gameResult', {topic: code, newestFirst: true});
  const play = (
    <Button
      icon="play"
      label={t('game.play')}
      onPress={() => navigation.popTo('Game', {code, visit: route.key})}
      testID="scores.play"
    />
  );
  return (
    <Screen title={t(`codes.game.${code}`)} footer={play}>
      <Board title={t('game.yourScores')}>
        <RecordChart
          kind="gameResult"
          filter={{topic: code}}
          measure={({score}) => score}
          describe={count => t('game.points', {count})}
          label={t('game.yourScores')}
          testID="scores.chart"
        />
      </Board>
      <Board title={t('game.rounds')}>
        {entries?.length === 0 && (
          <Text tone="muted" centered>
            {t('game.noRounds')}
          </Text>
        )}
        {entries?.map(({record: result}) => (
          <Row key={result.id}>
            <Column grow>
              <ScoreCard result={result} />
            </Column>
            <IconButton
              look="plain"
              icon="delete-outline"
              label={t('game.deleteRound', {when: format.moment(result.playedAt)})}
              onPress={() => remove('gameResult', result)}
              testID="scores.delete"
            />
          </Row>
        ))}
        {moreButton}
      </Board>
    </Screen>
  );
}
