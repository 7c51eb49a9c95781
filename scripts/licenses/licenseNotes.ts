export interface PackageLicense {
  name: string;
  version: string;
  license: string;
  /** The content of the package's licence and notice files; empty when it publishes none. */
  fileContent: string;
}

export interface LicenseNotes {
  packages: {
    name: string;
    version: string;
    license: string;
    copyright: string;
    textIndex: number;
  }[];
  texts: string[];
}

// Matches a copyright statement, but not licence prose that happens to start a line with the word.
const COPYRIGHT_LINE_PATTERN =
  /^[# \t]*(?:Copyright (?!\[|\{|\(c\) <year|Holder|HOLDER|and |License|Statement)|\(c\) \d{4}|©).*$/gm;
const MIT_TITLE_PATTERN = /^[#\s(]*(?:The )?MIT License(?: \(MIT\))?\)?[\s=]*/i;

/** Separates the copyright lines, so that packages under the same terms share one text. */
function splitLicenseFile(fileContent: string): {
  copyright: string;
  text: string;
} {
  const content = fileContent.replaceAll('\r', '').replaceAll('&copy;', '©');
  const copyrightLines = content.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const paragraphs = content
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .replace(MIT_TITLE_PATTERN, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return {
    copyright: [
      ...new Set(
        copyrightLines.map(line => line.replace(/^[#\s]+/, '').trim()),
      ),
    ].join('\n'),
    text: paragraphs.join('\n\n'),
  };
}

/** Returns the text that most packages under `license` carry. */
function findStandardText(
  entries: {license: string; text: string}[],
  license: string,
): string | undefined {
  const texts = entries
    .filter(entry => entry.license === license && entry.text !== '')
    .map(entry => entry.text);
  const countCopies = (text: string): number =>
    texts.filter(otherText => otherText === text).length;
  return [...texts].sort((a, b) => countCopies(b) - countCopies(a))[0];
}

export function buildLicenseNotes(licenses: PackageLicense[]): LicenseNotes {
  const licensesById = new Map(
    licenses.map(entry => [`${entry.name} ${entry.version}`, entry]),
  );
  const entries = [...licensesById]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, {fileContent, ...entry}]) => ({
      ...entry,
      ...splitLicenseFile(fileContent),
    }));

  const texts: string[] = [];
  const packages = entries.map(({text: ownText, ...entry}) => {
    const text = ownText || findStandardText(entries, entry.license);
    if (!text) {
      throw new Error(
        `${entry.name} has no licence file, and no other package has a text for "${entry.license}".`,
      );
    }
    if (!texts.includes(text)) {
      texts.push(text);
    }
    return {...entry, textIndex: texts.indexOf(text)};
  });
  return {packages, texts};
}
