/** Languages and the large CJK fonts are left out of the installed app, and kept once a user needs them. */
export const ON_DEMAND = 'on-demand';
