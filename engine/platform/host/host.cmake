# Defines truetake_host, the development machine's platform. Include core.cmake first.
file(GLOB HOST_SOURCES CONFIGURE_DEPENDS ${CMAKE_CURRENT_LIST_DIR}/*.cpp)
add_library(truetake_host STATIC ${HOST_SOURCES})
target_include_directories(truetake_host PUBLIC ${CMAKE_CURRENT_LIST_DIR})
target_link_libraries(truetake_host PUBLIC truetake_core ${CMAKE_DL_LIBS})
set_target_properties(truetake_host PROPERTIES POSITION_INDEPENDENT_CODE ON CXX_VISIBILITY_PRESET hidden)

# Only this platform plays and records through miniaudio.
target_compile_definitions(truetake_libraries PUBLIC TRUETAKE_MINIAUDIO_DEVICE)

# Lets the virtual device count the allocations and locks of an audio callback; see call-counters.cpp.
if(CMAKE_SYSTEM_NAME STREQUAL "Linux")
  target_compile_definitions(truetake_host PRIVATE TRUETAKE_COUNT_CALLS)
  target_link_options(truetake_host INTERFACE
    "LINKER:--wrap=malloc,--wrap=_Znwm,--wrap=_Znam,--wrap=pthread_mutex_lock")
endif()
