import { truncateText } from '../../utils/formatText';

const COPY_SUFFIX_PATTERN = / \(copy( \d+)?\)$/;

/** Returns the first of "Name (copy)", "Name (copy 2)" and so on that `usedNames` lacks. */
export function createCopyName(name, usedNames, maxLength) {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    const copyName = truncateText(baseName, maxLength - suffix.length).trimEnd() + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}
