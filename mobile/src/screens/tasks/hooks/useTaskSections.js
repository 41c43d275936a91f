import { useState } from 'react';
import { INITIAL_SECTION_LIMITS } from '../../../domain/taskSections';
import { useGetTaskSectionsQuery } from '../../../redux/endpoints/taskEndpoints';

const PAGE_SIZE = 50;

/** Returns the sections to show. The tough job's section also stays while it has a proposal or a completed day. */
export function useTaskSections() {
  const [limits, setLimits] = useState(INITIAL_SECTION_LIMITS);
  const { data, error, refetch } = useGetTaskSectionsQuery(limits);
  const toughJob = data?.toughJob;
  const hasToughPrompt = Boolean(toughJob?.candidate || toughJob?.isCompletedToday);
  const sections = data?.sections
    .filter(({ name, totalCount }) => totalCount > 0 || (name === 'tough' && hasToughPrompt))
    .map(({ name, items, totalCount }) => ({ key: name, data: items, totalCount }));
  const showMore = (name) => setLimits({ ...limits, [name]: limits[name] + PAGE_SIZE });
  return { sections, toughJob, error, refetch, showMore };
}
