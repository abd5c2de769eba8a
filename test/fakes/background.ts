import type { BackgroundPort } from '../../App/Platform/Background/BackgroundPort';

export function fakeBackground() {
  const background = {
    notification: null as { title: string; text: string } | null,
    async hold(notification: { title: string; text: string }) {
      background.notification = notification;
    },
    async release() {
      background.notification = null;
    },
  };
  return background satisfies BackgroundPort;
}
