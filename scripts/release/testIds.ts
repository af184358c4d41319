import ts from 'typescript';
import { PROJECT_DIRECTORY, readProjectFile } from '../projectFiles';

/** Matches the names of props, variables and functions that hold or return a test id. */
const TEST_ID_NAME = /testId$/i;

function escapePattern(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** Returns a pattern for the values of type: its string literals, or any word. */
function createTypePattern(type: ts.Type): string {
  if (type.isUnion()) {
    return `(${type.types.map(createTypePattern).join('|')})`;
  }
  if (type.isStringLiteral()) {
    return escapePattern(type.value);
  }
  return '\\w+';
}

/** Returns a pattern for each literal and each literal-typed property access inside node. */
function listLiteralPatterns(node: ts.Node, checker: ts.TypeChecker): string[] {
  if (ts.isStringLiteralLike(node)) {
    return [escapePattern(node.text)];
  }
  if (ts.isTemplateExpression(node)) {
    const spanPatterns = node.templateSpans.map(
      ({ expression, literal }) =>
        createTypePattern(checker.getTypeAtLocation(expression)) + escapePattern(literal.text),
    );
    return [escapePattern(node.head.text) + spanPatterns.join('')];
  }
  if (ts.isPropertyAccessExpression(node)) {
    const type = checker.getTypeAtLocation(node);
    const memberTypes = type.isUnion() ? type.types : [type];
    return memberTypes.filter(memberType => memberType.isStringLiteral()).map(createTypePattern);
  }
  return node.getChildren().flatMap(child => listLiteralPatterns(child, checker));
}

function listNodePatterns(node: ts.Node, checker: ts.TypeChecker): string[] {
  const canDefineTestId =
    ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isFunctionDeclaration(node);
  if (canDefineTestId && TEST_ID_NAME.test(node.name?.getText() ?? '')) {
    return listLiteralPatterns(node, checker);
  }
  return node.getChildren().flatMap(child => listNodePatterns(child, checker));
}

/** Returns a RegExp that matches each testID in src/. Types expand ids like `${team}-score`. */
export function createTestIdPattern(): RegExp {
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    JSON.parse(readProjectFile('tsconfig.json')),
    ts.sys,
    PROJECT_DIRECTORY,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const patterns = fileNames
    .flatMap(fileName => program.getSourceFile(fileName) ?? [])
    .flatMap(sourceFile => listNodePatterns(sourceFile, checker));
  return new RegExp(`^(${patterns.join('|')})$`);
}
