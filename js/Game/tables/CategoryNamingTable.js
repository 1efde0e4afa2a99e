import {Text, useWording} from '../../controls';
import {RoundPage} from '../Partials/RoundPage';
import {WordBox, WordButtons} from '../Partials/WordEntry';
import {mainName} from '../rules/spelling';

export function CategoryNamingTable({round}) {
  const {t} = useWording();
  const {category, named} = round.state;
  return (
    <RoundPage round={round} prompt={t('game.categoryNaming.prompt')} actions={<WordButtons round={round} />}>
      <Text size="heading" tone="accent" centered testID="game.category">
        {category}
      </Text>
      <WordBox round={round} autoFocus />
      {named.length > 0 && (
        <Text centered testID="game.named">
          {named.map(mainName).join(' · ')}
        </Text>
      )}
    </RoundPage>
  );
}
