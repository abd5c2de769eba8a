export function fakeLeaving() {
  const leaving = {
    holds: 0,
    askFirst() {
      leaving.holds++;
      return () => void leaving.holds--;
    },
  };
  return leaving;
}
