import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useIsAway} from './presence';

const PLAIN_MS = 4000;
const SLOW_HAND_MS = 60000;
const FRESH_MS = 1000;

const FeedbackContext = createContext(null);
const MessageContext = createContext(null);

// An editor says "Saved" as it closes, and that belongs to the screen that follows.
const isFresh = message => Date.now() - message.shownAt < FRESH_MS && !message.failed;

function usePassingMessage() {
  const [message, setMessage] = useState(null);
  // A phone may hold the timer while the app is away, so a return sets it anew.
  const isAway = useIsAway();
  useEffect(() => {
    if (!message) return;
    const lifetime = message.undo || message.failed ? SLOW_HAND_MS : PLAIN_MS;
    const timer = setTimeout(() => setMessage(null), Math.min(lifetime, message.shownAt + lifetime - Date.now()));
    return () => clearTimeout(timer);
  }, [message, isAway]);
  return [message, setMessage];
}

/** Holds the message that the page's header shows. An offer to undo outlasts other messages and other screens. */
export function FeedbackProvider({children}) {
  const [message, setMessage] = usePassingMessage();
  const [offer, setOffer] = usePassingMessage();
  const feedback = useMemo(() => {
    function show(said) {
      AccessibilityInfo.announceForAccessibility(said.text);
      const shown = {...said, shownAt: Date.now()};
      setMessage(shown.undo ? null : shown);
      if (shown.undo) setOffer(shown);
    }
    return {
      say: (text, {undo} = {}) => show({text, undo}),
      fail: text => show({text, failed: true}),
      /** Takes away one message, or all. */
      dismiss(shown) {
        if (!shown?.undo) setMessage(null);
        if (!shown || shown.undo) setOffer(null);
      },
      leaveScreen() {
        setMessage(shown => (shown && isFresh(shown) ? shown : null));
        setOffer(shown => (shown && !isFresh(shown) ? {...shown, isCarriedOver: true} : shown));
      },
    };
  }, [setMessage, setOffer]);

  return (
    <FeedbackContext value={feedback}>
      <MessageContext value={message ?? offer}>{children}</MessageContext>
    </FeedbackContext>
  );
}

/** `say(text, {undo})` and `fail(text)`: shown at the top, away from the finger, and announced. */
export const useFeedback = () => useContext(FeedbackContext);
export const useMessage = () => useContext(MessageContext);
