import { act } from '@testing-library/react-native';
import { phone } from './phone';
import { press, waitFor } from './app';

/** Presses a button whose save reaches the server, and loses the signal before the answer. */
export async function pressAndLoseAnswer(name) {
  phone.answersWrites = false;
  await press(name);
  await waitFor(() => expect(phone.withheldAnswers).toBeGreaterThan(0));
  phone.answersWrites = true;
  phone.withheldAnswers = 0;
  await act(async () => phone.goOffline());
}
