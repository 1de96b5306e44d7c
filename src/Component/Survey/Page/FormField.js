import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { FieldFrame } from '../../../Control/FieldFrame';
import { Notice } from '../../../Control/Notice';
import { isError } from '../../../Domain/Form/evaluateForm';
import {
  useFieldValue,
  useFormSelector,
  useIssuesWithin,
} from '../../../Hooks/useOpenForm';
import { changeField } from '../../../Redux/openSurveyThunks';
import { getFieldItem } from '../fieldItems';
import { ReadOnlyValue } from '../Item/ReadOnlyValue';

const joinMessages = issues => issues.map(issue => issue.message).join('\n');

// Passed to items with columns, which would form an import cycle by importing FormField.
const renderColumn = (column, rowPath) => (
  <FormField key={column.key} field={column} parentPath={rowPath} />
);

/** One field of the open survey. It subscribes to its own value, so an edit re-renders no other. */
export const FormField = memo(({ field, parentPath }) => {
  const dispatch = useDispatch();
  const path = useMemo(
    () => [...parentPath, field.key],
    [parentPath, field.key],
  );
  const value = useFieldValue(path);
  const isReadOnly = useFormSelector(form => !form.isEditable);
  const issues = useIssuesWithin(path).filter(
    issue => issue.path.length === path.length,
  );
  const onChange = useCallback(
    (newValue, attachments) =>
      dispatch(changeField(path, newValue, attachments)),
    [dispatch, path],
  );

  const { getItem, isText, hasOwnCard } = getFieldItem(field);
  const Content = isReadOnly && isText ? ReadOnlyValue : getItem();
  const content = (
    <Content
      field={field}
      path={path}
      value={value}
      isReadOnly={isReadOnly}
      hasError={issues.some(isError)}
      renderColumn={renderColumn}
      onChange={onChange}
    />
  );

  if (hasOwnCard) {
    return (
      <View style={styles.cardField}>
        {content}
        {issues.map(issue => (
          <Notice
            key={issue.message}
            tone={issue.severity}
            message={issue.message}
          />
        ))}
      </View>
    );
  }
  return (
    <FieldFrame
      label={field.label}
      isRequired={field.required && !isReadOnly}
      isReadOnly={isReadOnly}
      help={!isReadOnly && field.help}
      error={joinMessages(issues.filter(isError))}
      warning={joinMessages(issues.filter(issue => !isError(issue)))}
    >
      {content}
    </FieldFrame>
  );
});

const styles = StyleSheet.create({ cardField: { gap: 8 } });
