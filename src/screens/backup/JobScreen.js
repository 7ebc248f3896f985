import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {describeCause} from '../../components/backup/backup_text';
import {JobPage} from '../../components/backup/job_page';
import {JobProgress} from '../../components/backup/job_progress';
import {InlineBanner} from '../../components/controls/banner';
import {Button} from '../../components/controls/button';

/**
 * Shows the state of `job`; `children` explain it before it starts. Leaving
 * cancels the job, unless it is already changing the garden: then it finishes,
 * and its result waits for the next visit.
 */
export const JobScreen = observer(function JobScreen({
  job,
  startLabel,
  renderPreview,
  renderResult,
  children,
}) {
  useEffect(() => () => job.dismiss(), [job]);
  const {state} = job;

  switch (state.status) {
    case 'running':
      return <JobProgress {...state} onCancel={() => job.dismiss()} />;
    case 'confirming':
      return renderPreview(state.preview);
    case 'done':
      return renderResult(state.result);
    default:
      // The key resets the scroll position, which brings an error into view.
      return (
        <JobPage
          key={state.status}
          footer={<Button label={startLabel} onPress={() => job.start()} />}>
          {state.status === 'failed' && (
            <InlineBanner isError message={describeCause(state.errorCode)} />
          )}
          {children}
        </JobPage>
      );
  }
});
