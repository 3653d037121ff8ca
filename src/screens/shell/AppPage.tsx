import type { ComponentProps, ReactElement } from 'react';
import { askUser } from '../../store/feedback/prompts';
import { useRunCommand, useServices } from '../../store/hooks';
import { Page } from '../../ui/Page';

type AppPageProps = Omit<ComponentProps<typeof Page>, 'PageHost' | 'onStartFailure'>;

/** A page on the platform's host, which tells the user if it cannot start. */
export function AppPage(props: AppPageProps): ReactElement {
  const run = useRunCommand();
  const { platform } = useServices();

  function offerRetry(retry: () => void): void {
    run(async dispatch => {
      const choice = await dispatch(
        askUser({
          title: `${props.title} could not start`,
          message:
            'Updating the system or its WebView may help. An open document can still be saved.',
          choices: ['Try again', 'Cancel'],
        }),
      );
      if (choice === 'Try again') retry();
    });
  }

  return <Page {...props} PageHost={platform.PageHost} onStartFailure={offerRetry} />;
}
