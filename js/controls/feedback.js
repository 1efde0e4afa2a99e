import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const PLAIN_MS = 4000;
const SLOW_HAND_MS = 60000;
const FRESH_MS = 1000;

const FeedbackContext = createContext(null);
const MessageContext = createContext(null);

/** Holds the one message that the page's header shows. */
export function FeedbackProvider({children}) {
  const [message, setMessage] = useState(null);
  const feedback = useMemo(() => {
    function show(shown) {
      AccessibilityInfo.announceForAccessibility(shown.text);
      setMessage({...shown, shownAt: Date.now()});
    }
    return {
      say: (text, {undo} = {}) => show({text, undo}),
      fail: text => show({text, failed: true}),
      dismiss: () => setMessage(null),
      // An editor says "Saved" as it closes, and that belongs to the screen that follows.
      leaveScreen: () => setMessage(shown => (Date.now() - shown?.shownAt < FRESH_MS && !shown.failed ? shown : null)),
    };
  }, []);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(feedback.dismiss, message.undo || message.failed ? SLOW_HAND_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [message, feedback]);

  return (
    <FeedbackContext value={feedback}>
      <MessageContext value={message}>{children}</MessageContext>
    </FeedbackContext>
  );
}

/** `say(text, {undo})` and `fail(text)`: shown at the top, away from the finger, and announced. */
export const useFeedback = () => useContext(FeedbackContext);
export const useMessage = () => useContext(MessageContext);
