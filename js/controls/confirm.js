import {createContext, useCallback, useContext, useState} from 'react';
import {Button} from './Button';
import {useWording} from './services';
import {Sheet} from './Sheet';
import {Text} from './Text';

const AskContext = createContext(null);

export function QuestionProvider({children}) {
  const {t} = useWording();
  const [question, setQuestion] = useState(null);
  const ask = useCallback(asked => new Promise(resolve => setQuestion({...asked, resolve})), []);
  function answer(value) {
    setQuestion(null);
    question.resolve(value);
  }
  return (
    <AskContext value={ask}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answer(null)} testID="confirm.sheet">
          {question.text ? <Text>{question.text}</Text> : null}
          {question.answers.map(({value, ...button}) => (
            <Button key={value} onPress={() => answer(value)} testID={`confirm.${value}`} {...button} />
          ))}
          <Button
            look="secondary"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answer(null)}
            testID="confirm.cancel"
          />
        </Sheet>
      )}
    </AskContext>
  );
}

/** `await ask({title, text, answers: [{value, label, look}], cancelLabel})` gives an answer's value, or null. */
export const useAsk = () => useContext(AskContext);
