import ts from 'typescript';
import { isKnownFeature } from './compatibility';

export interface ApiUse {
  /** An MDN feature path, such as `javascript.builtins.Array.at`. */
  feature: string;
  file: string;
}

function createProgram(files: string[]) {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  return ts.createProgram(files, options);
}

/** TypeScript's `ReadonlyArray` and `ArrayConstructor` are both MDN's `Array`. */
const toMdnName = (typeName: string) =>
  typeName.replace(/^Readonly|Constructor$/, '').replace('IteratorObject', 'Iterator');

/** Lists the names of `type` and of all that it extends. */
function listTypeNames(checker: ts.TypeChecker, type: ts.Type): string[] {
  if (type.isUnionOrIntersection())
    return type.types.flatMap((part) => listTypeNames(checker, part));
  const symbol = checker.getApparentType(type).getSymbol();
  if (!symbol) return [];
  const baseTypes = checker.getDeclaredTypeOfSymbol(symbol).getBaseTypes() ?? [];
  return [symbol.name, ...baseTypes.flatMap((base) => listTypeNames(checker, base))];
}

function listMemberFeatures(checker: ts.TypeChecker, access: ts.PropertyAccessExpression) {
  const declaringTypes = (checker.getSymbolAtLocation(access.name)?.declarations ?? [])
    .map(({ parent }) => parent)
    .filter(ts.isInterfaceDeclaration);
  const typeNames = [
    ...listTypeNames(checker, checker.getTypeAtLocation(access.expression)),
    ...declaringTypes.map(({ name }) => name.text),
  ];
  const member = access.name.text;
  return [
    `api.${access.expression.getText()}.${member}_static`,
    ...typeNames
      .map(toMdnName)
      .flatMap((name) => [`javascript.builtins.${name}.${member}`, `api.${name}.${member}`]),
  ];
}

function listCandidateFeatures(checker: ts.TypeChecker, identifier: ts.Identifier) {
  const { parent, text } = identifier;
  return ts.isPropertyAccessExpression(parent) && parent.name === identifier
    ? listMemberFeatures(checker, parent)
    : [`javascript.builtins.${text}`, `api.${text}`, `api.Window.${text}`];
}

/** Lists the built-ins and web APIs that the TypeScript `files` use. */
export function listApiUses(files: string[]): ApiUse[] {
  const program = createProgram(files);
  const checker = program.getTypeChecker();
  const uses: ApiUse[] = [];

  const isBuiltIn = (identifier: ts.Identifier) =>
    checker
      .getSymbolAtLocation(identifier)
      ?.declarations?.some((node) => program.isSourceFileDefaultLibrary(node.getSourceFile()));

  function visitNode(node: ts.Node, file: string) {
    if (ts.isTypeNode(node)) return;
    if (ts.isIdentifier(node) && isBuiltIn(node)) {
      const feature = listCandidateFeatures(checker, node).find(isKnownFeature);
      if (feature) uses.push({ feature, file });
    }
    node.forEachChild((child) => visitNode(child, file));
  }

  for (const file of files) {
    const sourceFile = program.getSourceFile(file);
    if (!sourceFile) throw new Error(`${file} does not exist: the build is out of date`);
    visitNode(sourceFile, file);
  }
  return uses;
}
