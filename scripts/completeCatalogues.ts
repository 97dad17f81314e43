import { fileURLToPath } from 'node:url';
import { runnerImport, type Plugin } from 'vite';
import { catalogueProblems } from '../domain/catalogueProblems.ts';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '../domain/languages.ts';

/** Fails a Vite build when a language in this module's `CATALOGUES` lacks a sentence, or a sentence one of its values. */
export function completeCatalogues(module: URL): Plugin {
  return {
    name: 'complete-catalogues',
    async buildStart() {
      const { CATALOGUES } = (await runnerImport<{ CATALOGUES: Record<Language, object> }>(fileURLToPath(module)))
        .module;
      const problems = LANGUAGES.flatMap((language) =>
        catalogueProblems(CATALOGUES[DEFAULT_LANGUAGE], CATALOGUES[language], language),
      );
      if (problems.length > 0) this.error(problems.join('\n'));
    },
  };
}
