import {Text, useWording} from '../../controls';
import {WordBox, WordPage} from '../Partials/WordEntry';

export function CategoryNamingTable({round}) {
  const {t} = useWording();
  const {category, named, doubted, typed} = round.state;
  // A question waits while the next word is being typed.
  const asked = typed === '' && doubted[0];
  return (
    <WordPage round={round} prompt={t('game.categoryNaming.prompt')} asked={asked}>
      <Text size="heading" tone="accent" centered testID="game.category">
        {category}
      </Text>
      <WordBox round={round} autoFocus />
      {named.length > 0 && (
        <Text centered testID="game.named">
          {named.map(({word}) => word).join(' · ')}
        </Text>
      )}
    </WordPage>
  );
}
