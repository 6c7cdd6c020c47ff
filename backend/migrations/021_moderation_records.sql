-- Up Migration

ALTER TABLE reports ADD id uuid NOT NULL DEFAULT gen_random_uuid();

-- Earlier suspensions keep none: their notes were written for moderators alone.
ALTER TABLE agents ADD suspension_reason text NOT NULL DEFAULT '';

-- The first words of what had been reported, and how many files it held.
ALTER TABLE moderation_decisions ADD excerpt jsonb;
