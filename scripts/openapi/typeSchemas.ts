import { join } from "node:path";

import ts from "typescript";
import type { z } from "zod";

import { ROOT } from "../run";

// Replies are declared as types, which the server and the app both compile against. Their schemas
// are read from those types, so nothing is declared twice and no reply is validated at run time.

export type Schema = z.core.JSONSchema.JSONSchema;

const SOURCE = join(ROOT, "scripts/openapi/replies.ts");
/** The checker sees only `string` behind these aliases. */
const FORMATS: Record<string, string> = { Instant: "date-time", PlainDate: "date" };

export const reference = (name: string): Schema => ({ $ref: `#/components/schemas/${name}` });

function compile(): { checker: ts.TypeChecker; replies: ts.Type } {
  const settings = ts.readConfigFile(join(ROOT, "tsconfig.base.json"), ts.sys.readFile);
  const { options } = ts.convertCompilerOptionsFromJson(settings.config.compilerOptions, ROOT);
  const program = ts.createProgram([SOURCE], options);
  const checker = program.getTypeChecker();
  const declaration = program.getSourceFile(SOURCE)!.statements.find(ts.isInterfaceDeclaration)!;
  return { checker, replies: checker.getTypeAtLocation(declaration) };
}

/** Each reply's schema by its key in `Replies`, and the named types that they refer to. */
export function replySchemas(): Record<"replies" | "named", Record<string, Schema>> {
  const { checker, replies } = compile();
  const named: Record<string, Schema> = {};
  const commentOn = (symbol: ts.Symbol): string | undefined =>
    ts.displayPartsToString(symbol.getDocumentationComment(checker)) || undefined;

  function objectOf(type: ts.Type): Schema {
    const fields = checker.getPropertiesOfType(type);
    const properties = fields.map((field) => {
      const written = (field.valueDeclaration as ts.PropertySignature | undefined)?.type;
      const format = FORMATS[written?.getText().split(" ")[0] ?? ""];
      const schema = schemaOf(checker.getTypeOfSymbol(field));
      return [field.name, { ...schema, format, description: commentOn(field) }];
    });
    const required = fields.filter(({ flags }) => !(flags & ts.SymbolFlags.Optional));
    return {
      type: "object",
      properties: Object.fromEntries(properties),
      required: required.map(({ name }) => name),
    };
  }

  function unionOf({ types }: ts.UnionType): Schema {
    const choices = types.filter(({ flags }) => !(flags & ts.TypeFlags.Undefined)).map(schemaOf);
    if (choices.length === 1) return choices[0]!;
    // The checker's order depends on what it met first.
    choices.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
    if (!choices.every((choice) => "const" in choice)) return { anyOf: choices };
    if (typeof choices[0]!.const === "boolean") return { type: "boolean" };
    return { enum: choices.map((choice) => choice.const!) };
  }

  function schemaOf(type: ts.Type): Schema {
    if (type.isUnion()) return unionOf(type);
    if (type.isStringLiteral() || type.isNumberLiteral()) return { const: type.value };
    if (type.flags & ts.TypeFlags.BooleanLiteral) return { const: type === checker.getTrueType() };
    if (type.flags & ts.TypeFlags.Null) return { const: null };
    if (type.flags & ts.TypeFlags.String) return { type: "string" };
    if (type.flags & ts.TypeFlags.Number) return { type: "number" };
    if (checker.isArrayType(type)) {
      return { type: "array", items: schemaOf(type.getNumberIndexType()!) };
    }
    if (!(type.flags & (ts.TypeFlags.Object | ts.TypeFlags.Intersection))) {
      throw new Error(`The type ${checker.typeToString(type)} has no JSON Schema.`);
    }
    const name = checker.typeToString(type);
    if (!/^\w+$/.test(name)) return objectOf(type);
    named[name] ??= { description: commentOn(type.aliasSymbol ?? type.symbol), ...objectOf(type) };
    return reference(name);
  }

  const entries = checker
    .getPropertiesOfType(replies)
    .map((reply) => [reply.name, objectOf(checker.getTypeOfSymbol(reply))]);
  return { replies: Object.fromEntries(entries), named };
}
