import ts from "typescript";

/** One call of `t` or `msg`. */
export interface MessageUse {
  id: string;
  /** The names of the values that the call passes; null if they come later, or from elsewhere. */
  valueNames: string[] | null;
  file: string;
}

export function findMessages(file: string, source: string): MessageUse[] {
  const uses: MessageUse[] = [];

  function visit(node: ts.Node): void {
    const callee = ts.isCallExpression(node) && ts.isIdentifier(node.expression) && node.expression;
    if (ts.isCallExpression(node) && callee && ["t", "msg"].includes(callee.text)) {
      const [message, values] = node.arguments;
      const valueNames = values ? namesIn(values) : callee.text === "t" ? [] : null;
      for (const id of message ? idsIn(message) : []) uses.push({ id, valueNames, file });
    }
    ts.forEachChild(node, visit);
  }

  function idsIn(message: ts.Expression): string[] {
    if (ts.isTemplateExpression(message)) throw new Error(`${file} builds a message's id`);
    if (ts.isConditionalExpression(message)) {
      return [message.whenTrue, message.whenFalse].flatMap(idsIn);
    }
    if (ts.isBinaryExpression(message)) return [message.left, message.right].flatMap(idsIn);
    return ts.isStringLiteralLike(message) ? [message.text] : [];
  }

  visit(ts.createSourceFile(file, source, ts.ScriptTarget.Latest));
  return uses;
}

function namesIn(values: ts.Expression): string[] | null {
  if (!ts.isObjectLiteralExpression(values) || values.properties.some(ts.isSpreadAssignment)) {
    return null;
  }
  return values.properties.flatMap(({ name }) => (name && ts.isIdentifier(name) ? name.text : []));
}
