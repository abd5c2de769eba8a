(0).toLocaleString();
new Date().toLocaleString();
new Intl.PluralRules().select(0);
close();
