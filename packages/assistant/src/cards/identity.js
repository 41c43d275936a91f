import { readCompanyCandidate, readNameCandidate, readRoleCandidate } from './candidates.js';

const MAX_JOINED_SEGMENT_COUNT = 3;
const MAX_CANDIDATE_COUNT = 8;
const MIN_LIST_LENGTH = 3;
const NO_CANDIDATE = { value: null, score: 0, segments: [] };

/** Returns every run of neighbouring segments that can hold one field. */
function listRuns(segments) {
  return segments.flatMap((_segment, start) => {
    const runs = [];
    for (let end = start; end < Math.min(segments.length, start + MAX_JOINED_SEGMENT_COUNT); end += 1) {
      if (segments[end].isAddress || (end > start && segments[end].lineIndex - segments[end - 1].lineIndex > 1)) break;
      runs.push(segments.slice(start, end + 1));
    }
    return runs;
  });
}

function listCandidates(runs, readCandidate, context) {
  const candidates = runs
    .map((segments) => ({ ...readCandidate(segments, context), segments }))
    .filter(({ value }) => value)
    .sort((left, right) => right.score - left.score);
  return [NO_CANDIDATE, ...candidates.slice(0, MAX_CANDIDATE_COUNT)];
}

/** A role is usually printed under the name, and sometimes over it. */
function scoreLayout(name, role) {
  if (!role.value || (role.isUnlisted && name.score <= 0)) return 0;
  if (!name.value) return -3;
  const distance = role.segments[0].index - name.segments.at(-1).index;
  if (distance === 1 && role.segments[0].lineIndex - name.segments.at(-1).lineIndex <= 1) return 2;
  if (name.segments[0].index - role.segments.at(-1).index === 1) return 1.25;
  return distance === 2 ? 0.75 : 0.5;
}

/** Returns the lines that enumerate several items, as a list of services does. */
function findListedLineIndexes(segments) {
  const listLine = (lineIndex) => segments.filter((segment) => segment.lineIndex === lineIndex);
  const isList = (items) => items.length >= MIN_LIST_LENGTH && !items.some(({ isAddress }) => isAddress);
  return new Set(segments.map(({ lineIndex }) => lineIndex).filter((lineIndex) => isList(listLine(lineIndex))));
}

/**
 * Chooses `name`, `company` and `role` together, each as `{ value, segments }`, so that a line that could be two of
 * them goes to the field that has no better candidate.
 */
export function assignIdentity(segments, { mailbox, domainNames }) {
  const context = { mailbox, domainNames, listedLineIndexes: findListedLineIndexes(segments) };
  const runs = listRuns(segments);
  const [names, companies, roles] = [readNameCandidate, readCompanyCandidate, readRoleCandidate].map((readCandidate) =>
    listCandidates(runs, readCandidate, context),
  );
  let best = { score: -Infinity };
  for (const name of names) {
    for (const company of companies) {
      for (const role of roles) {
        // Nearly every card names a person, and most also a company.
        const pairScore = name.value ? (company.value ? 0.75 : 0.25) : 0;
        const score = name.score + company.score + role.score + scoreLayout(name, role) + pairScore;
        if (score <= best.score) continue;
        const usedSegments = [...name.segments, ...company.segments, ...role.segments];
        if (new Set(usedSegments).size === usedSegments.length) best = { score, name, company, role, usedSegments };
      }
    }
  }
  return best;
}
