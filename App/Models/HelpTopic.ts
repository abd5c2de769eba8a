import MiniSearch from 'minisearch';

export const HELP_GROUPS = ['start', 'analyse', 'teach', 'trouble'] as const;

/** A topic as it is bundled. `[[key]]` in its text stands for a control's label, in the user's language. */
export interface HelpSource {
  /** A route's name, if the topic is that screen's. */
  id: string;
  titleKey: string;
  related: string[];
  markdown: string;
}

export interface HelpTopic extends HelpSource {
  title: string;
}

export function translatedTopic(source: HelpSource, translate: (key: string) => string): HelpTopic {
  const markdown = source.markdown.replace(/\[\[([\w.]+)\]\]/g, (_, key: string) => `**${translate(key)}**`);
  return { ...source, title: translate(source.titleKey), markdown: markdown.trim() };
}

/** Gives the best matches first. */
export function topicFinder(topics: readonly HelpTopic[]): (words: string) => HelpTopic[] {
  const index = new MiniSearch<HelpTopic>({
    fields: ['title', 'markdown'],
    searchOptions: { prefix: true, fuzzy: term => term.length > 4 && 0.2, boost: { title: 5 } },
  });
  index.addAll(topics);
  return words => {
    // Chinese, Japanese and Thai titles have no spaces for the index to split at.
    const titled = topics.filter(topic => topic.title.toLowerCase().includes(words.trim().toLowerCase()));
    const found = index.search(words).flatMap(hit => topics.filter(topic => topic.id === hit.id));
    return [...new Set([...titled, ...found])];
  };
}
