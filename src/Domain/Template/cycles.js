import { listFieldEntries } from './fieldScopes';
import { listReferences } from './references';

/**
 * Returns two nodes for each field, as the form engine evaluates it: its visibility, and its value,
 * which needs the visibility and then a formula's inputs or all of a table's columns.
 */
const buildDependencyGraph = template => {
  const entries = listFieldEntries(template);
  const createNodes = () =>
    new Map(entries.map(({ field }) => [field, { field }]));
  const visibilityNodes = createNodes();
  const valueNodes = createNodes();
  const listNodes = (element, scope) =>
    listReferences(element, scope)
      .filter(({ fields }) => fields?.length > 0)
      .map(({ fields, isRows }) =>
        (isRows ? visibilityNodes : valueNodes).get(fields[0]),
      );

  for (const { field, scope } of entries) {
    const section = template.sections.find(({ key }) => key === field.section);
    visibilityNodes.get(field).dependencies = [section, field].flatMap(
      element => listNodes({ visibleWhen: element?.visibleWhen }, scope),
    );
    valueNodes.get(field).dependencies = [
      visibilityNodes.get(field),
      ...(field.type === 'computed'
        ? listNodes({ inputs: field.inputs }, scope)
        : []),
      ...(field.columns ?? []).map(column => valueNodes.get(column)),
    ];
  }
  return { visibilityNodes, valueNodes };
};

/** Returns the nodes of a path from node to target, or null. */
const findPath = (node, target, visited = new Set()) => {
  visited.add(node);
  for (const dependency of node.dependencies) {
    if (dependency === target) {
      return [node];
    }
    const path =
      !visited.has(dependency) && findPath(dependency, target, visited);
    if (path) {
      return [node, ...path];
    }
  }
  return null;
};

/** Returns [{ field, property, otherFields }] for each formula and show-when rule that depends on itself. */
export const findCycles = template => {
  const { visibilityNodes, valueNodes } = buildDependencyGraph(template);
  return [...valueNodes].flatMap(([field, valueNode]) => {
    const visibilityNode = visibilityNodes.get(field);
    const visibilityPath = findPath(visibilityNode, visibilityNode);
    const path =
      visibilityPath ??
      (field.type === 'computed' && findPath(valueNode, valueNode));
    if (!path) {
      return [];
    }
    const otherFields = [...new Set(path.map(node => node.field))].slice(1);
    return [
      {
        field,
        property: visibilityPath ? 'visibleWhen' : 'inputs',
        otherFields,
      },
    ];
  });
};
