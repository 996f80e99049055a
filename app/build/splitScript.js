// Metro writes its runtime, then `__d(factory,id,dependencies);` for each module, then `__r(id);` for those to run.
const STATEMENT = /^(?=__[dr]\()/m;
const DEFINITION = /^__d\((function.*\}),(\d+),(\[[\d,nul]*\]|\{[^\n]*\})\);$/ms;

function readModule(definition) {
  const [, factory, id, needs] = DEFINITION.exec(definition) ?? [];
  if (!factory) throw new Error(`Metro's output has changed: ${definition.slice(0, 80)}`);
  // In brackets, a function is compiled when it is first read, instead of being read again when it is called.
  return {
    id: Number(id),
    needs: Object.values(JSON.parse(needs)),
    code: `__d((${factory}),${id},${needs});\n`,
  };
}

/**
 * Cuts the entry's first import, with all that it needs, into a script that can run before the rest has arrived.
 * Modules run in the same order as before.
 * @param {string} script
 * @returns {[early: string, rest: string]}
 */
function splitScript(script) {
  const [runtime, ...statements] = script.split(STATEMENT);
  const modules = statements.filter((code) => code.startsWith('__d')).map(readModule);
  const starts = statements.filter((code) => code.startsWith('__r')).map((code) => Number(/\d+/.exec(code)));
  const needsOf = new Map(modules.map(({ id, needs }) => [id, needs]));

  const entry = starts.pop();
  const earlyStarts = [...starts, needsOf.get(entry)[0]];
  const early = new Set(earlyStarts);
  for (const id of early) for (const needed of needsOf.get(id) ?? []) early.add(needed);

  const part = (isEarly, ids) =>
    modules
      .filter(({ id }) => early.has(id) === isEarly)
      .map(({ code }) => code)
      .concat(ids.map((id) => `__r(${id});\n`))
      .join('');
  return [runtime + part(true, earlyStarts), part(false, [entry])];
}

module.exports = { splitScript };
