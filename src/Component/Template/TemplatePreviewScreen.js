import { useState } from 'react';
import { Button } from '../../Control/Button';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { Banner } from '../../Control/Notice';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { isAdmin } from '../../Domain/Account/roles';
import { describeVersion } from '../../Domain/Template/labels';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { useUser } from '../../Hooks/useUser';
import { templateEndpoints } from '../../Redux/Endpoints/templateEndpoints';
import { ButtonPair } from '../Shared/ButtonPair';
import { FormPreview } from './Page/FormPreview';
import { PreviewSheets } from './Page/PreviewSheets';
import { TemplateSummary } from './Page/TemplateSummary';
import { useBuilderNavigation } from './useBuilderNavigation';

const AdminActions = ({ template }) => {
  const { data: library } = useScreenQuery(templateEndpoints.loadLibrary);
  const hasDraft = library?.drafts.some(
    ({ familyId }) => familyId === template.familyId,
  );
  const { duplicateTemplate, editTemplate } = useBuilderNavigation();
  const openCopy = () => duplicateTemplate(template.id);
  if (template.builtIn) {
    return (
      <Button
        icon="content-copy"
        label="Duplicate and adapt"
        onPress={openCopy}
      />
    );
  }
  return (
    <ButtonPair
      secondary={{ label: 'Duplicate', onPress: openCopy }}
      primary={{
        label: hasDraft ? 'Resume edit' : 'Edit form',
        onPress: () =>
          editTemplate({
            familyId: template.familyId,
            templateId: template.id,
          }),
      }}
    />
  );
};

/** One version of a form, route.params.templateId, to try out. */
export const TemplatePreviewScreen = ({ navigation, route }) => {
  const user = useUser();
  // Unlike useScreenQuery this stays subscribed under a row's screen, so the answers are kept.
  const templateQuery = templateEndpoints.loadTemplate.useQuery(
    route.params.templateId,
  );
  const template = templateQuery.data?.template;
  const [openSheet, setOpenSheet] = useState(null);

  const renderPreview = ({ versions }) => (
    <>
      <Banner
        icon="eye-outline"
        title="Preview."
        message="Try it out. Nothing is saved."
      />
      <FormPreview
        template={template}
        header={<TemplateSummary template={template} />}
      />
      <Footer>
        {isAdmin(user) ? (
          <AdminActions template={template} />
        ) : (
          <Button
            label="Back to the library"
            variant="tonal"
            onPress={() => navigation.goBack()}
          />
        )}
      </Footer>
      <PreviewSheets
        template={template}
        versions={versions}
        canEdit={isAdmin(user) && !template.builtIn}
        openSheet={openSheet}
        onChange={setOpenSheet}
      />
    </>
  );

  return (
    <Screen>
      <Header
        title={template?.name ?? 'Form'}
        subtitle={template && describeVersion(template)}
        action={
          template && {
            icon: 'dots-vertical',
            label: 'Form menu',
            onPress: () => setOpenSheet('menu'),
          }
        }
        onBack={navigation.goBack}
      />
      <QueryView query={templateQuery}>{renderPreview}</QueryView>
    </Screen>
  );
};
