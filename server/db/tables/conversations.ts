import type { Role } from "@shared/api/accounts";

export interface MessageRow {
  id: string;
  practiceId: string;
  patientId: string;
  position: number;
  senderId: string;
  senderRole: Role;
  clientId: string;
  text: string | null;
  mediaId: string | null;
  mediaType: "image" | "video" | null;
  sentAt: string;
  readAt: string | null;
}

/** Its id is that of its file, whose row holds the upload's state and the length. */
export interface VideoSubmissionRow {
  id: string;
  practiceId: string;
  patientId: string;
  planItemId: string;
  exerciseId: string;
  /** JSON. */
  dose: string | null;
  rating: number | null;
  feedback: string | null;
  createdAt: string;
  reviewedAt: string | null;
}

export interface ConversationTables {
  messages: MessageRow;
  video_submissions: VideoSubmissionRow;
}
