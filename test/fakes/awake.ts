export function fakeAwake() {
  const awake = {
    on: false,
    keep(on: boolean) {
      awake.on = on;
    },
  };
  return awake;
}
