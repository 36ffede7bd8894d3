/** The website writes no files: a download is the user's own. */
export function removePersonalFiles(): void {}
