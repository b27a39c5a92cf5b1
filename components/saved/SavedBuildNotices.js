import { useConflicts } from '../../hooks/useConflicts';
import { describeRejection } from '../../utils/describeSync';
import Notice from '../ui/Notice';
import ConflictNotice from './ConflictNotice';
import CurrentCostNotice from './CurrentCostNotice';

export default function SavedBuildNotices({ build }) {
  const { data: conflicts = [] } = useConflicts();
  return (
    <>
      {conflicts
        .filter(({ buildId }) => buildId === build.id)
        .map((conflict) => (
          <ConflictNotice key={conflict.id} conflict={conflict} />
        ))}
      {build.rejectionCode ? (
        <Notice tone="error" message={describeRejection(build.rejectionCode)} />
      ) : null}
      <CurrentCostNotice parts={build.parts} />
    </>
  );
}
