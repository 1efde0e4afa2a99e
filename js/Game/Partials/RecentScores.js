import {useNavigation} from '@react-navigation/native';
import {Board, Button, List, useJournal, useWording} from '../../controls';
import {ScoreCard} from './ScoreCard';

export function RecentScores({code}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const results = useJournal(['recentScores', code], journal =>
    journal.list('gameResult', {topic: code, newestFirst: true, limit: 3}),
  );
  if (!results?.length) return null;
  return (
    <Board title={t('game.yourScores')}>
      <List>
        {results.map(result => (
          <ScoreCard key={result.id} result={result} />
        ))}
      </List>
      <Button
        look="secondary"
        icon="chart-line"
        label={t('game.allScores')}
        onPress={() => navigation.navigate('GameScores', {code})}
        testID="game.scores"
      />
    </Board>
  );
}
