import type {RootScreenProps} from '../../../navigation/routes';
import {ImportProgressStep} from './ImportProgressStep';
import {ImportReviewStep} from './ImportReviewStep';
import {ImportSetupStep} from './ImportSetupStep';
import {useImportSetup} from './useImportSetup';

export function StaffImportScreen({route}: RootScreenProps<'StaffImport'>) {
  const setup = useImportSetup(route.params?.collection ?? 'places');
  const {dryRun} = setup;

  if (dryRun.isPending)
    return <ImportProgressStep isDryRun progress={dryRun.progress} />;
  if (dryRun.isSuccess && dryRun.data.status === 'succeeded') {
    return (
      <ImportReviewStep
        request={dryRun.variables}
        preview={dryRun.data.result}
        onChangeOptions={dryRun.reset}
      />
    );
  }
  return <ImportSetupStep setup={setup} />;
}
