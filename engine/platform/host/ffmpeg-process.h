// A running ffmpeg or ffprobe, connected to this process by one socket. No shell is involved.
#pragma once

#include <sys/types.h>

#include <cstdio>
#include <memory>
#include <string>

namespace truetake {

// A file to pass to a child; File does not expose its descriptor.
using StdioFile = std::unique_ptr<FILE, int (*)(FILE*)>;

// Takes the result of fopen or tmpfile, and throws the error of `operation` if it is null.
StdioFile adoptStdioFile(FILE* file, const char* operation);

class FfmpegProcess {
 public:
  // What each standard stream of the child is: a descriptor of this process, or one of the constants.
  struct Streams {
    static constexpr int kSocket = -1;
    static constexpr int kDiscarded = -2;

    int input = kSocket;
    int output = kSocket;
    int error = kDiscarded;
  };

  // commandLine is split at spaces into the argument vector, so it holds no path: a file is passed in
  // `streams`. Throws CodecUnavailable if the program is not on PATH.
  FfmpegProcess(const std::string& commandLine, Streams streams);
  FfmpegProcess(const FfmpegProcess&) = delete;
  // Kills and reaps a child that is still running.
  ~FfmpegProcess();

  // Returns the number of bytes read, which is below byteCount only once the child has closed the socket.
  size_t readBytes(void* bytes, size_t byteCount) const;
  // Ends the child's input, and returns all that it then writes to the socket.
  std::string readRemainingText() const;
  // Returns false if the child has closed the socket.
  bool writeBytes(const void* bytes, size_t byteCount) const;
  // Returns the status as waitpid reports it.
  int waitForExit();

 private:
  int socket_;
  // 0 once the child has been reaped.
  pid_t processId_ = 0;
  int status_ = 0;
};

}  // namespace truetake
