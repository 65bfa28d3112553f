/** Times are milliseconds since 1970, which both databases store and compare alike. */
export interface Tables {
  users: {
    id: string;
    email: string;
    used_bytes: number;
    object_count: number;
    /** As JSON. Null for an account that was never encrypted. */
    keyring: string | null;
    /** 1 from its deletion until its last object is erased. Its address is gone by then. */
    is_closed: number;
  };
  sign_in_codes: {
    address_hash: string;
    /** Null once the code is used or out of tries. */
    code_hash: string | null;
    sent_at: number;
    tries: number;
    day_started_at: number;
    day_sends: number;
    day_failures: number;
  };
  sessions: {
    id: string;
    user_id: string;
    refreshed_at: number;
    started_at: number | null;
    device_name: string | null;
  };
  refresh_tokens: { token_hash: string; session_id: string; used_at: number | null };
  client_calls: { client_hash: string; calls: number; resets_at: number };
  objects: {
    key: string;
    user_id: string;
    blob_id: string;
    size_bytes: number;
    is_sealed: number;
    /** The ETag from before a conversion. Otherwise the blob's id is the ETag. */
    kept_etag: string | null;
  };
  links: {
    id: string;
    user_id: string;
    subject_id: string;
    /** As JSON. */
    head: string;
    created_at: number;
    expires_at: number | null;
  };
  link_stages: {
    link_id: string;
    trip_id: string;
    place: number;
    version: string;
    /** As JSON. */
    obeyed: string;
    /** As JSON, the id and size of each. */
    blobs: string;
    size_bytes: number;
  };
  /** Blobs that no object or stage names: uploads under way, and what is waiting to be erased. */
  loose_blobs: { id: string; keep_until: number };
}
