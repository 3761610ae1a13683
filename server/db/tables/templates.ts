export interface TemplateRow {
  id: string;
  practiceId: string;
  name: string;
  version: number;
  /** JSON, as in the API. */
  items: string;
}

export interface TemplateTables {
  templates: TemplateRow;
}
