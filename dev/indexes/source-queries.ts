/** Finds every Firestore query in the product's source. Indexes are derived from them, because the emulator enforces none. */
import { readFileSync } from 'node:fs';

import ts from 'typescript';

const SOURCE_DIRECTORIES = ['lib', 'hooks', 'functions/src', 'scripts'];
const CONSTRAINT_NAMES = ['where', 'orderBy'];

export interface Constraint {
  fieldPath: string;
  /** A `where` operator, or `asc` or `desc` for an `orderBy`. */
  operator: string;
}

export interface SourceQuery {
  location: string;
  collectionId: string;
  constraints: Constraint[];
}

function getLocation(node: ts.Node): string {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

function listDescendants<Match extends ts.Node>(
  root: ts.Node,
  isMatch: (node: ts.Node) => node is Match,
): Match[] {
  const matches: Match[] = isMatch(root) ? [root] : [];
  root.forEachChild((child) => void matches.push(...listDescendants(child, isMatch)));
  return matches;
}

/** Returns `where` for both `where(…)` and `x.where(…)`. */
function getCalleeName({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

function readStringArgument(call: ts.CallExpression, index: number): string {
  const argument = call.arguments[index];
  if (argument && ts.isStringLiteral(argument)) return argument.text;
  throw new Error(
    `${getLocation(call)}: argument ${index} of ${getCalleeName(call)} must be a string literal`,
  );
}

function readConstraint(call: ts.CallExpression): Constraint {
  return {
    fieldPath: readStringArgument(call, 0),
    operator: call.arguments[1] ? readStringArgument(call, 1) : 'asc',
  };
}

/** Lists the calls in `root` in source order, with those of any same-file function whose result it spreads. */
function listCalls(root: ts.Node): ts.CallExpression[] {
  const spreadNames = listDescendants(root, ts.isSpreadElement).map(({ expression }) =>
    expression.getFirstToken()?.getText(),
  );
  const spreadFunctions = listDescendants(root.getSourceFile(), ts.isFunctionDeclaration).filter(({ name }) =>
    spreadNames.includes(name?.text),
  );
  return [...spreadFunctions, root].flatMap((node) =>
    listDescendants(node, ts.isCallExpression).sort((first, second) => first.end - second.end),
  );
}

const isConstraint = (call: ts.CallExpression) => CONSTRAINT_NAMES.includes(getCalleeName(call));

/** Returns the calls that are a whole query: the app's `query(…)`, or the last constraint of a server chain. */
function listQueryExpressions(file: ts.SourceFile): ts.CallExpression[] {
  const calls = listDescendants(file, ts.isCallExpression);
  const chainedConstraints = calls.filter(
    (call) => isConstraint(call) && ts.isPropertyAccessExpression(call.expression),
  );
  const isContinued = (call: ts.CallExpression) =>
    chainedConstraints.some((other) => other.pos === call.pos && other.end > call.end);
  return [
    ...calls.filter((call) => call.expression.getText() === 'query'),
    ...chainedConstraints.filter((call) => !isContinued(call)),
  ];
}

function readQuery(expression: ts.CallExpression): SourceQuery {
  const location = getLocation(expression);
  const calls = listCalls(expression);
  const collectionCall = calls.find((call) => getCalleeName(call) === 'getCollection');
  if (!collectionCall)
    throw new Error(`${location}: a query must be one expression that starts at getCollection`);
  return {
    location,
    collectionId: readStringArgument(collectionCall, 1),
    constraints: calls.filter(isConstraint).map(readConstraint),
  };
}

export function parseQueries(fileName: string, sourceText: string): SourceQuery[] {
  return listQueryExpressions(ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true)).map(
    readQuery,
  );
}

export function listSourceQueries(): SourceQuery[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    ts.sys.readDirectory(directory, ['.ts'], ['**/*.test.ts']),
  ).flatMap((fileName) => parseQueries(fileName, readFileSync(fileName, 'utf8')));
}
