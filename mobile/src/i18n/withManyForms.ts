export interface TextTree {
  [key: string]: string | string[] | TextTree;
}

/**
 * Spanish counts whole millions as `many`, and i18next shows English for a form that is missing.
 * So each `_other` also serves as `_many`.
 */
export function withManyForms(texts: TextTree): TextTree {
  const completed = { ...texts };
  for (const [key, value] of Object.entries(texts)) {
    if (typeof value === 'string') completed[key.replace(/_other$/, '_many')] ??= value;
    else if (!Array.isArray(value)) completed[key] = withManyForms(value);
  }
  return completed;
}
