import { useCallback, useEffect, useMemo } from "react";

import { discardWrite, type Write } from "@/lib/outbox";
import { allWrites } from "@/lib/outbox/store";
import { isWriteTo } from "@/lib/outbox/write";
import { createUserStore } from "@/lib/userStore";
import {
  contentOf,
  emptyContent,
  isSameContent,
  type ContentSource,
  type PlanContent,
} from "@shared/plans/content";

/** Edits to a plan or template that only this device knows. Stored as it is, so fields can only be added. */
export interface Draft {
  id: string;
  /** Null for a template. */
  patientId: string | null;
  content: PlanContent;
  /** What the edits began from. */
  base: PlanContent;
}

const useDraftStore = createUserStore("planDrafts", {
  drafts: {} as Record<string, Draft>,
  /** What a save that still waits in the outbox began from, in case the server finds it stale. */
  queuedBases: {} as Record<string, PlanContent>,
});

export const findDraft = (id: string) => useDraftStore.getState().drafts[id];

export const putDraft = (draft: Draft) =>
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));

function keepOnly<Value>(record: Record<string, Value>, keeps: (id: string, value: Value) => boolean) {
  return Object.fromEntries(Object.entries(record).filter(([id, value]) => keeps(id, value)));
}

export function dropDrafts(drops: (draft: Draft) => boolean) {
  const { drafts } = useDraftStore.getState();
  if (Object.values(drafts).some(drops))
    useDraftStore.setState({ drafts: keepOnly(drafts, (_id, draft) => !drops(draft)) });
}

export const dropDraft = (id: string) => dropDrafts((draft) => draft.id === id);

const hasEdits = ({ content, base }: Draft) => !isSameContent(content, base);

const unsentWritesTo = (id: string) =>
  allWrites().filter((write) => write.recordId === id && write.state !== "sent");

/** Hands a draft over to the outbox, once its save is stored there. */
export function finishDraft(id: string) {
  const base = findDraft(id)?.base;
  const { queuedBases } = useDraftStore.getState();
  const first = unsentWritesTo(id).length > 1 ? queuedBases[id] : base;
  const bases = { ...queuedBases, ...(first && { [id]: first }) };
  useDraftStore.setState({ queuedBases: keepOnly(bases, (other) => unsentWritesTo(other).length > 0) });
  dropDraft(id);
}

function editIn(write: Write | undefined) {
  if (write && isWriteTo(write, "PUT /templates/:id")) return write.body;
  return write && isWriteTo(write, "PUT /plans/:id") && write.body.status !== "ended"
    ? write.body
    : undefined;
}

export const isRefusedEdit = (write: Write | undefined) =>
  write?.state === "failed" && Boolean(editIn(write));

/** Takes saves that the server refused back out of the outbox, to be edited on. */
async function reopenRefusedEdit(id: string, patientId: string | null) {
  const writes = unsentWritesTo(id);
  const latest = writes.map(editIn).filter(Boolean).at(-1);
  if (!latest || !isRefusedEdit(writes[0])) return;
  const base = useDraftStore.getState().queuedBases[id] ?? emptyContent;
  putDraft({ id, patientId, content: findDraft(id)?.content ?? contentOf(latest), base });
  // The last first, or a later save would be sent as soon as the refused one is gone.
  for (const write of writes.reverse()) await discardWrite(write.id);
}

/** The drafts that hold edits, for one patient or, with null, for templates. */
export function useDrafts(patientId: string | null) {
  const drafts = useDraftStore((state) => state.drafts);
  return useMemo(
    () => Object.values(drafts).filter((draft) => draft.patientId === patientId && hasEdits(draft)),
    [drafts, patientId],
  );
}

export const useDraftCount = () =>
  useDraftStore(({ drafts }) => Object.values(drafts).filter(hasEdits).length);

export type ContentChange = (content: PlanContent) => PlanContent;

/** A draft without edits gives way as soon as the saved record moves on. */
const current = (draft: Draft | undefined, saved: PlanContent | undefined) =>
  draft && (!saved || hasEdits(draft) || isSameContent(draft.base, saved)) ? draft : undefined;

export function editDraft(
  start: Omit<Draft, "content">,
  saved: PlanContent | undefined,
  change: ContentChange,
) {
  const draft = current(findDraft(start.id), saved) ?? { ...start, content: start.base };
  putDraft({ ...draft, content: change(draft.content) });
}

/** An editor's content. Every edit is stored on the device at once. `blank` must be memoised. */
export function useDraft(
  id: string,
  patientId: string | null,
  record: ContentSource | undefined,
  blank: PlanContent,
) {
  // Through text, since every refetch makes new objects, which must not draw all rows again.
  const savedText = useMemo(() => record && JSON.stringify(contentOf(record)), [record]);
  const saved = useMemo(() => (savedText ? (JSON.parse(savedText) as PlanContent) : undefined), [savedText]);
  const stored = useDraftStore((state) => state.drafts[id]);
  const draft = current(stored, saved);
  const content = draft?.content ?? saved ?? blank;
  const base = draft?.base ?? saved ?? blank;
  const isDirty = !isSameContent(content, saved ?? base);

  useEffect(() => void reopenRefusedEdit(id, patientId), [id, patientId]);
  useEffect(() => () => dropDrafts((left) => left.id === id && !hasEdits(left)), [id]);

  return {
    content,
    base,
    saved,
    isDirty,
    /** Another device saved something else since these edits began. */
    hasConflict: isDirty && saved !== undefined && !isSameContent(base, saved),
    edit: useCallback(
      (change: ContentChange) => editDraft({ id, patientId, base: saved ?? blank }, saved, change),
      [id, patientId, saved, blank],
    ),
    /** Ends a conflict: from now on these are edits to what the other device saved. */
    resolve: (chosen: PlanContent) => putDraft({ id, patientId, content: chosen, base: saved ?? blank }),
    discard: () => dropDraft(id),
  };
}

export type OpenDraft = ReturnType<typeof useDraft>;
