import type { HelpSource } from '../../Models/HelpTopic';

export const TEACHING_HELP: HelpSource[] = [
  {
    id: 'Library',
    titleKey: 'library.title',
    related: ['Player', 'ActivityEditor'],
    markdown: `
Search the labs, or filter them by subject and sensor. Opening one makes your own copy, as a new experiment.

- [[library.tabs.preloaded]] has 14 labs that always work offline.
- [[library.tabs.online]] comes from your school's server. Once loaded, these open offline too.
- [[library.tabs.mine]] has those that you made, edited or opened from a file.

If you have no sensors, choose the filter [[library.builtInOnly]].

The labs are in English. They are model-written and not yet tried in a classroom. A teacher should read a lab and assess its risks first.`,
  },
  {
    id: 'Player',
    titleKey: 'help.topics.doingLab',
    related: ['LiveCollection', 'Analysis', 'JournalExport'],
    markdown: `
Work through the pages with [[common.next]] and [[common.back]]. When a page needs a sensor, Kymo asks you to connect one, and sets the rate for you.

Runs and answers are saved as you go. To go on later, open the lab from [[home.recent]]: it opens at the page where you stopped.

On the last page, [[player.finish]] exports your journal with your answers.

On a phone, you can read the questions but not answer them. To answer, export the experiment as a [[dataExport.formats.kymo]] and open it on a tablet or computer.`,
  },
  {
    id: 'PageBuilder',
    titleKey: 'builder.title',
    related: ['ActivityEditor', 'Presentation'],
    markdown: `
On a tablet or computer, a page holds up to six tiles: displays, images, videos, text and questions.

Start from a layout or tap [[builder.addTile]]. Drag a tile to move it, and drag its corner to resize it. With a keyboard, the arrow keys move the selected tile, and resize it while Shift is held. [[builder.editTile]] opens its settings.

A question can be multiple choice, a drop-down list or free text, with a right answer and feedback if you wish. Every change can be undone.`,
  },
  {
    id: 'ActivityEditor',
    titleKey: 'home.makeActivity',
    related: ['PageBuilder', 'Library'],
    markdown: `
On a tablet or computer, there are three ways to begin: [[library.newActivity]] in the library, [[library.editCopy]] on a lab, or [[home.makeActivity]] in an experiment's menu. Runs, answers and the journal are left out.

List the measurements that students need, such as temperature. Any sensor that measures them will do. Then build the pages and save.

Your activity is under [[library.tabs.mine]]. Choose [[library.handOut]] to give it to students, who open it with [[home.openFile]]. The file includes the right answers.`,
  },
  {
    id: 'Presentation',
    titleKey: 'help.topics.presenting',
    related: ['ShareSession', 'PageBuilder'],
    markdown: `
Choose [[live.present]] in an experiment's menu to fill a whiteboard with the page, in large type and thick lines. You can start and stop runs there.

To enlarge just one display, tap its [[displays.fullScreen]] button.`,
  },
  {
    id: 'ShareSession',
    titleKey: 'live.share',
    related: ['JoinSession', 'SignIn', 'cannotJoin'],
    markdown: `
Choose [[live.share]] in an experiment's menu, sign in, and tap [[shareSession.start]]. Show the code or the QR code to the class. Up to 60 students can join, in the app or any browser, with no account.

Record as usual. Students see your pages and every run, and each keeps a copy. Right answers and your responses are not sent.

You can remove a participant, lock the session once everyone is in, and close it. The code stops working when you close it, or after four hours.

If the network drops, your recording goes on, and the session reconnects by itself.`,
  },
  {
    id: 'JoinSession',
    titleKey: 'home.joinSession',
    related: ['cannotJoin', 'Analysis'],
    markdown: `
Type the six-character code and your name, or scan the QR code. You need no account.

You see your teacher's displays live. Each run is saved on your device, where you can analyse it, also offline, but not change it.

If your connection falls more than five seconds behind, Kymo skips to the present and leaves a gap. When the run has stopped, tap [[session.fetchWhole]] before the session closes.`,
  },
  {
    id: 'SignIn',
    titleKey: 'account.signIn',
    related: ['AccountAccess', 'ShareSession', 'CloudFiles'],
    markdown: `
You need an account only to host a session or to keep files online. It belongs to your school's Kymo server, whose address is under [[common.settings]].

The app keeps you signed in for 30 days. A browser signs you out when you close the tab, because school computers are shared.`,
  },
  {
    id: 'AccountAccess',
    titleKey: 'accountAccess.titles.signUp',
    related: ['SignIn'],
    markdown: `
To create an account or reset a password, type your email address. Kymo mails you a code, which you type with your new password. If none comes, look in your spam folder and ask again.

On a server that sends no mail, the administrator creates accounts and resets passwords.

You can delete your account under [[common.settings]]. Experiments on this device stay.`,
  },
];
