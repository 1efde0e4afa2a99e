import {GAME_ICONS, GAMES_BY_SKILL} from '../codes/games';
import {Board, Card, List, Screen, Text, useWording} from '../controls';

export function GamesScreen({navigation}) {
  const {t} = useWording();
  return (
    <Screen title={t('more.games')}>
      <Text tone="muted">{t('game.notATest')}</Text>
      {Object.entries(GAMES_BY_SKILL).map(([skill, codes]) => (
        <Board key={skill} title={t(`game.skill.${skill}`)}>
          <List>
            {codes.map(code => (
              <Card
                key={code}
                icon={GAME_ICONS[code]}
                title={t(`codes.game.${code}`)}
                detail={t(`game.${code}.about`)}
                onPress={() => navigation.navigate('Game', {code})}
                testID={`games.${code}`}
              />
            ))}
          </List>
        </Board>
      ))}
    </Screen>
  );
}
