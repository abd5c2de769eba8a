// A browser reads its locale data at the first formatting, which is slow. Its threads share that data.
if (globalThis.document) {
  new Worker('/early.js');
} else {
  (0).toLocaleString();
  new Date().toLocaleString();
  new Intl.PluralRules().select(0);
  close();
}
