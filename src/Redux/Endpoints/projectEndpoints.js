import {
  createProject,
  deleteProject,
  findProject,
  listProjects,
  updateProject,
} from '../../Controller/ProjectController';
import { SYNCED_TYPES } from '../../Controller/SyncController';
import { callController, localApi } from '../localApi';

export const { endpoints: projectEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listProjects: build.query({
      queryFn: callController(listProjects),
      providesTags: [...SYNCED_TYPES, 'projectAccess'],
    }),
    findProject: build.query({
      queryFn: callController(findProject),
      providesTags: ['project', 'projectAccess'],
    }),
    createProject: build.mutation({ queryFn: callController(createProject) }),
    updateProject: build.mutation({ queryFn: callController(updateProject) }),
    deleteProject: build.mutation({ queryFn: callController(deleteProject) }),
  }),
});
